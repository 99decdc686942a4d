import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCaseWalk, useQueue } from '../../hooks/desk';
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
const Workbench = ({ kind, chips }) => {
  const isWide = useDeskColumns() > 1;
  const queue = useQueue(kind);
  const { caseId, open, next, decide, lastOutcome, isMoving } = useCaseWalk(kind);
  const showsQueue = isWide || !caseId;
  const showsCase = Boolean(caseId) || (isWide && (queue.isPending || queue.data?.length > 0));

  const start = useEffectEvent(() => isWide && next());
  useEffect(() => {
    start();
  }, []);

  return (
    <>
      <Row gap={space.gutter} style={styles.toolbar}>
        {showsQueue ? (
          <View style={styles.chips}>{chips}</View>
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

export default Workbench;
