import { StyleSheet, View } from 'react-native';
import { STATUSES } from '../../../rules/maintenance';
import { ROLES } from '../../../rules/properties';
import { colors, radius } from '../../theme';
import { formatMoment } from '../../utils/format';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { STATUS_LOOKS } from './looks';

const ORDER = Object.keys(STATUSES);
const MARK = 30;

const Step = ({ mark, isLast, children }) => (
  <Row role="listitem" gap={12} align="stretch">
    <View style={styles.rail}>
      {mark}
      {!isLast && <View style={styles.line} />}
    </View>
    <Stack gap={2} grow style={[styles.words, !isLast && styles.spaced]}>
      {children}
    </Stack>
  </Row>
);

const titleOf = (status, index) => {
  if (status !== 'open') return STATUSES[status];
  return index === 0 ? 'Reported' : 'Reopened';
};

/** What has happened to a request, then the steps that are still to come. */
const RepairTimeline = ({ request }) => {
  const nameOf = (side) =>
    side === request.role ? 'You' : (request[side]?.firstName ?? ROLES[side]);

  return (
    <View role="list">
      {request.timeline.map(({ status, by, note, createdAt }, index) => (
        <Step
          key={index}
          mark={<IconDisc size={MARK} {...STATUS_LOOKS[status]} />}
          isLast={status === 'closed'}
        >
          <Text variant="strong">{titleOf(status, index)}</Text>
          <Text variant="meta">
            {nameOf(by)} · {formatMoment(createdAt)}
          </Text>
          {note && (
            <View style={styles.note}>
              <Text selectable>{note}</Text>
            </View>
          )}
        </Step>
      ))}
      {ORDER.slice(ORDER.indexOf(request.status) + 1).map((status) => (
        <Step
          key={status}
          mark={<View accessible role="img" aria-label="Still to come" style={styles.toCome} />}
          isLast={status === 'closed'}
        >
          <Text color={colors.muted}>{STATUSES[status]}</Text>
        </Step>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { alignItems: 'center', width: MARK },
  line: { backgroundColor: colors.border, flex: 1, width: 2 },
  toCome: {
    borderColor: colors.fieldBorder,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: 14,
    marginVertical: 8,
    width: 14,
  },
  words: { paddingTop: 4 },
  spaced: { paddingBottom: 16 },
  note: { backgroundColor: colors.chip, borderRadius: radius.field, marginTop: 4, padding: 10 },
});

export default RepairTimeline;
