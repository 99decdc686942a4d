import { StyleSheet, View } from 'react-native';
import { whyClosed } from '../../../rules/moderation';
import { useCase } from '../../hooks/desk';
import { useDeskColumns } from '../../hooks/deskControls';
import { colors } from '../../theme';
import { timeAgo } from '../../utils/format';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import QueryView from '../common/QueryView';
import Row from '../common/Row';
import Scroller from '../common/Scroller';
import Section from '../common/Section';
import Stack from '../common/Stack';
import StateMessage from '../common/StateMessage';
import Text from '../common/Text';
import { caseTypeOf } from './cases';
import Finding from './cases/Finding';
import DecisionBar from './DecisionBar';
import Dossier from './Dossier';
import FlagGroups from './FlagGroups';
import KeyButton from './KeyButton';

const whyNotMine = ({ data, error }) => {
  if (error?.code === 'own_case') return error.message;
  return data && data.status !== 'open' && whyClosed(data);
};

// With the focus inside it, the arrow keys scroll the case, and a screen reader names it.
const takeFocus = (node) => node?.focus();

const OpenCase = ({ theCase, ...actions }) => {
  const { title, openedAt, heldBy, details, flags, subjectId } = theCase;
  const { name, icon, tone, subject, Evidence } = caseTypeOf(theCase);
  const findings = details?.findings ?? [];
  const reasons = theCase.reasons.filter(
    (given) => !findings.some(({ reason }) => reason === given),
  );
  const hasAside = useDeskColumns() > 2;

  const background = (
    <>
      <FlagGroups groups={flags} />
      <Section title={subject}>
        {subjectId ? <Dossier id={subjectId} /> : <Text>They have deleted their account.</Text>}
      </Section>
    </>
  );

  return (
    <Row gap={0} align="stretch" style={styles.fill}>
      <Stack gap={0} grow>
        <Scroller style={styles.body}>
          <Stack ref={takeFocus} tabIndex={-1} gap={6} style={styles.heading}>
            <Row wrap>
              <Pill label={name} icon={icon} tone={tone} />
              <Text variant="meta">Opened {timeAgo(openedAt)}</Text>
            </Row>
            <Text variant="title" role="heading" aria-level={2}>
              {title ?? name}
            </Text>
          </Stack>
          {heldBy && (
            <Notice
              icon="account-eye-outline"
              title={`${heldBy} has this open`}
              message="Take the next case, so that you do not both work on this one."
            />
          )}
          {reasons.length > 0 && (
            <Notice
              tone="caution"
              icon="text-search"
              title="Why this needs a look"
              message={reasons.join('\n')}
            />
          )}
          {findings.map((finding) => (
            <Finding key={finding.code} finding={finding} />
          ))}
          {details ? (
            <Evidence details={details} subjectId={subjectId} />
          ) : (
            <Notice tone="neutral" message="This has been deleted since it was reported." />
          )}
          {!hasAside && background}
        </Scroller>
        <DecisionBar theCase={theCase} {...actions} />
      </Stack>
      {hasAside && (
        <View style={styles.aside}>
          <Scroller>{background}</Scroller>
        </View>
      )}
    </Row>
  );
};

const CasePane = ({ id, onDecide, onNext }) => {
  const query = useCase(id);
  const refusal = whyNotMine(query);
  if (query.data && !refusal) {
    return <OpenCase theCase={query.data} onDecide={onDecide} onNext={onNext} />;
  }

  return (
    <Scroller>
      {refusal ? (
        <StateMessage icon="account-check-outline" title={refusal} />
      ) : (
        <QueryView query={query} />
      )}
      {!query.isPending && (
        <View style={styles.centred}>
          <KeyButton shortcut="N" title="Next" onPress={onNext} />
        </View>
      )}
    </Scroller>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: 14 },
  heading: { outlineStyle: 'none' },
  aside: { borderLeftColor: colors.border, borderLeftWidth: 1, width: 330 },
  centred: { alignItems: 'center' },
});

export default CasePane;
