import { StyleSheet } from 'react-native';
import { otherName } from '../../../rules/chat';
import { BADGES } from '../../../rules/kyc';
import ClosedNotice from '../../components/chat/ClosedNotice';
import Composer from '../../components/chat/Composer';
import PinnedSubject from '../../components/chat/PinnedSubject';
import SenderWarning from '../../components/chat/SenderWarning';
import ThreadMenu from '../../components/chat/ThreadMenu';
import ThreadMessages from '../../components/chat/ThreadMessages';
import ThreadReporting from '../../components/chat/ThreadReporting';
import AboveKeyboard from '../../components/common/AboveKeyboard';
import QueryView, { isGone } from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Stack from '../../components/common/Stack';
import Avatar from '../../components/people/Avatar';
import { useThread } from '../../hooks/chat';

const standingOf = ({ other, closedReason, isOtherInRegister }) => {
  if (closedReason === 'suspended') return 'Suspended';
  if (isOtherInRegister) return 'Confirmed fraud report';
  return other && (BADGES[other.badge?.level] ?? 'Not verified');
};

const ThreadScreen = ({ route }) => {
  const query = useThread(route.params.id);
  const thread = query.data;

  if (!thread || isGone(query)) {
    return (
      <Screen title="Chat">
        <Scroller>
          <QueryView query={query} />
        </Scroller>
      </Screen>
    );
  }

  return (
    <AboveKeyboard key={thread.id}>
      <ThreadReporting threadId={thread.id}>
        <Screen
          title={otherName(thread)}
          subtitle={standingOf(thread)}
          leading={
            <Stack style={styles.avatar}>
              <Avatar person={thread.other} size={40} />
            </Stack>
          }
          actions={<ThreadMenu thread={thread} />}
          footer={
            thread.closedReason ? (
              <ClosedNotice thread={thread} />
            ) : (
              <Composer threadId={thread.id} />
            )
          }
        >
          <PinnedSubject thread={thread} />
          {thread.isOtherInRegister && <SenderWarning thread={thread} />}
          <ThreadMessages thread={thread} />
        </Screen>
      </ThreadReporting>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  avatar: { marginRight: 6 },
});

export default ThreadScreen;
