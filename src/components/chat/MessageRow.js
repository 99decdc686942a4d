import { StyleSheet } from 'react-native';
import { DELETED_USER, otherName } from '../../../rules/chat';
import { space } from '../../theme';
import { formatDay } from '../../utils/chatRows';
import Pill from '../common/Pill';
import Stack from '../common/Stack';
import Bubble from './Bubble';
import FailedActions from './FailedActions';
import MessageWarning from './MessageWarning';

const MessageRow = ({ row, thread }) => (
  <Stack
    role="group"
    aria-label={`Message from ${row.isMine ? 'you' : otherName(thread)}`}
    gap={6}
    style={[styles.row, row.startsTurn && styles.turn]}
  >
    {row.startsDay && <Pill label={formatDay(row.sentAt)} style={styles.day} />}
    <Bubble row={row} byline={!row.isMine && !thread.other && DELETED_USER} />
    {row.status === 'failed' && <FailedActions entry={row.entry} />}
    <MessageWarning message={row} thread={thread} />
  </Stack>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gap, paddingTop: 4 },
  turn: { paddingTop: 10 },
  day: { alignSelf: 'center', marginBottom: 4, marginTop: 10 },
});

export default MessageRow;
