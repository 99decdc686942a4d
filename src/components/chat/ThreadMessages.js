import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMessages } from '../../hooks/chatMessages';
import { colors, space } from '../../theme';
import Button from '../common/Button';
import Notice from '../common/Notice';
import MessageList from './MessageList';
import Openers from './Openers';

const ThreadMessages = ({ thread }) => {
  const { query, isLoading, ...messages } = useMessages(thread);
  if (isLoading) {
    return <ActivityIndicator aria-label="Loading" color={colors.brand} style={styles.loading} />;
  }

  return (
    <>
      {query.isError && (
        <Notice
          tone="danger"
          title="Some messages may be missing"
          message={query.error.message}
          style={styles.failure}
        >
          <Button title="Retry" variant="secondary" size="sm" onPress={() => query.refetch()} />
        </Notice>
      )}
      {messages.rows.length > 0 ? (
        <MessageList thread={thread} {...messages} />
      ) : (
        <Openers thread={thread} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  loading: { flex: 1 },
  failure: { margin: space.gap },
});

export default ThreadMessages;
