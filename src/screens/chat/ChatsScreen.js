import ThreadRow from '../../components/chat/ThreadRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { useThreads } from '../../hooks/chat';

const EDGE_TO_EDGE = { contentContainerStyle: undefined, ItemSeparatorComponent: null };

const ChatsScreen = ({ navigation }) => {
  const query = useThreads();
  return (
    <Screen title="Chats" isTab>
      <PagedList
        query={query}
        renderRow={(thread) => <ThreadRow thread={thread} />}
        empty={{
          icon: 'message-text-outline',
          title: 'No chats yet',
          message: 'Tap Chat on a home, a room or an item to write to its owner.',
          action: { title: 'Start searching', onPress: () => navigation.navigate('Search') },
        }}
        {...(query.data?.length > 0 && EDGE_TO_EDGE)}
      />
    </Screen>
  );
};

export default ChatsScreen;
