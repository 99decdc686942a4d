import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { decisionInput } from '../../../rules/moderation';
import { useIsDocumentMissing } from '../../hooks/desk';
import { colors, space } from '../../theme';
import { toast } from '../../utils/toast';
import Row from '../common/Row';
import { caseTypeOf } from './cases';
import KeyButton from './KeyButton';
import ReasonForm from './ReasonForm';

const VARIANTS = { approve: 'primary', reject: 'danger' };

const DecisionBar = ({ theCase, onDecide, onNext }) => {
  const type = caseTypeOf(theCase);
  const [explaining, setExplaining] = useState(null);
  // A second press of the key must not approve the next case before its documents show.
  const isUnseen = useIsDocumentMissing();

  const send = (verdict) =>
    onDecide(verdict, `${type[verdict.decision].outcome}: ${theCase.title ?? type.name}`);
  const atOnce = useMutation({ mutationFn: send, onError: toast.failed });
  const choose = (decision) =>
    type[decision].asks ? setExplaining(decision) : atOnce.mutate({ decision });

  return (
    <ScrollView style={styles.bar} contentContainerStyle={styles.content}>
      {explaining ? (
        <ReasonForm
          {...type[explaining].asks}
          schema={decisionInput}
          values={{ decision: explaining }}
          action={{ title: type[explaining].title, variant: VARIANTS[explaining] }}
          send={send}
          onCancel={() => setExplaining(null)}
        />
      ) : (
        <Row wrap>
          <KeyButton
            shortcut="A"
            title={type.approve.title}
            icon="check"
            loading={atOnce.isPending}
            disabled={isUnseen || Boolean(theCase.details?.lacking)}
            onPress={() => choose('approve')}
          />
          <KeyButton
            shortcut="R"
            title={type.reject.title}
            icon="close"
            variant="warning"
            disabled={atOnce.isPending}
            onPress={() => choose('reject')}
          />
          <KeyButton
            shortcut="N"
            title="Next"
            variant="secondary"
            disabled={atOnce.isPending}
            onPress={onNext}
          />
        </Row>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.white,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '80%',
  },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});

export default DecisionBar;
