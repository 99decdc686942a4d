import Button from '../../components/common/Button';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import InboxRow from '../../components/notifications/InboxRow';
import { useInbox, useMarkAllRead, useUnreadNotifications } from '../../hooks/notifications';

const EMPTY = {
  icon: 'bell-outline',
  title: 'Nothing yet',
  message: 'News of your verification, posts, chats and repairs will come here.',
};

const InboxScreen = () => {
  const inbox = useInbox();
  const unread = useUnreadNotifications();
  const markAll = useMarkAllRead();
  const newest = inbox.data?.[0];

  const actions = unread > 0 && newest && (
    <Button
      title="Mark all read"
      variant="plain"
      size="sm"
      loading={markAll.isPending}
      onPress={() => markAll.mutate(newest.createdAt)}
    />
  );

  return (
    <Screen title="Notifications" actions={actions}>
      <PagedList
        query={inbox}
        renderRow={(notification) => <InboxRow notification={notification} />}
        empty={EMPTY}
      />
    </Screen>
  );
};

export default InboxScreen;
