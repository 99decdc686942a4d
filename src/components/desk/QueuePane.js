import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCaseCounts, useQueue } from '../../hooks/desk';
import { useDeskColumns } from '../../hooks/deskControls';
import { colors, space } from '../../theme';
import Button from '../common/Button';
import PagedList from '../common/PagedList';
import Row from '../common/Row';
import Stack from '../common/Stack';
import StateMessage from '../common/StateMessage';
import Text from '../common/Text';
import CasePane from './CasePane';
import KeyButton from './KeyButton';
import KindChips from './KindChips';
import QueueRow from './QueueRow';

const CLEAR = {
  icon: 'check-all',
  tone: 'verified',
  title: 'Nothing is waiting',
  message: 'New cases appear here by themselves.',
};

const NoOpenCase = ({ waiting, onNext }) => {
  if (waiting.some(({ isOwn, heldBy }) => !isOwn && !heldBy)) {
    return (
      <View style={styles.centred}>
        <StateMessage icon="tray-full" title="Cases are waiting" />
        <KeyButton shortcut="N" title="Open the oldest" onPress={onNext} />
      </View>
    );
  }
  return (
    <StateMessage
      icon="account-multiple-check-outline"
      title="Nothing is left for you"
      message="What remains is open on a colleague's desk, or is your own."
    />
  );
};

/** The queue beside the open case or, in a narrow window, one of the two. */
const QueuePane = ({ walk }) => {
  const isWide = useDeskColumns() > 1;
  const { kind, chooseKind, caseId, open, next, decide, lastOutcome, isMoving } = walk;
  const queue = useQueue(kind);
  const counts = useCaseCounts().data;
  const list = useRef(null);
  const showsQueue = isWide || !caseId;
  const showsCase = Boolean(caseId) || (isWide && (queue.isPending || queue.data?.length > 0));

  const start = useEffectEvent(() => isWide && !caseId && next());
  useEffect(() => {
    start();
  }, [kind]);

  const revealOpenRow = useEffectEvent(() => {
    const index = queue.data?.findIndex(({ id }) => id === caseId) ?? -1;
    if (index < 0 || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex)
      list.current.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => revealOpenRow(), [caseId]);

  return (
    <>
      <Row gap={space.gutter} style={styles.toolbar}>
        {showsQueue ? (
          <View style={styles.chips}>
            <KindChips counts={counts} kind={kind} onChange={chooseKind} />
          </View>
        ) : (
          <Button
            title="All cases"
            icon="chevron-left"
            variant="secondary"
            size="sm"
            onPress={() => open(null)}
          />
        )}
        {(isWide || caseId) && (
          <Text role="status" variant="meta" align="right" numberOfLines={2} style={styles.outcome}>
            {lastOutcome}
          </Text>
        )}
      </Row>
      <Row gap={0} align="stretch" style={styles.panes}>
        {showsQueue && (
          <View role="region" aria-label="Queue" style={showsCase ? styles.queue : styles.panes}>
            <PagedList
              key={kind}
              ref={list}
              query={queue}
              empty={CLEAR}
              renderRow={(row) => (
                <QueueRow row={row} isOpen={row.id === caseId} onPress={() => open(row.id)} />
              )}
            />
          </View>
        )}
        {showsCase && (
          <Stack role="region" aria-label="Case" gap={0} grow>
            {caseId && <CasePane key={caseId} id={caseId} onDecide={decide} onNext={next} />}
            {!caseId && !isMoving && queue.data && (
              <NoOpenCase waiting={queue.data} onNext={next} />
            )}
          </Stack>
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: 8,
  },
  chips: { flexShrink: 1 },
  outcome: { flex: 1 },
  panes: { flex: 1 },
  queue: { borderRightColor: colors.border, borderRightWidth: 1, width: 350 },
  centred: { alignItems: 'center' },
});

export default QueuePane;
