import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/accounts';
import { useBlocking } from '../../hooks/blocks';
import { useRefreshCommunity } from '../../hooks/community';
import { confirm } from '../../stores/confirmation';
import { colors } from '../../theme';
import { timeAgo } from '../../utils/format';
import IconButton from '../common/IconButton';
import ReportButton from '../flags/ReportButton';
import PersonLine from '../people/PersonLine';

/** Who wrote a `post` or `comment` and when, with Delete for its author, or Report and Block. */
const Byline = ({ noun, written: { id, author, areaName, createdAt }, size, onDelete }) => {
  const me = useMe();
  const refresh = useRefreshCommunity();
  const { block } = useBlocking();
  const blockAuthor = {
    icon: 'account-cancel-outline',
    tone: 'danger',
    title: `Block ${author.firstName}`,
    onPress: () => block(author),
  };

  const askToDelete = async () => {
    const question = {
      title: `Delete this ${noun}?`,
      message: 'This cannot be undone.',
      action: 'Delete',
    };
    if (await confirm(question)) onDelete(id);
  };

  return (
    <PersonLine
      person={author}
      size={size}
      detail={[areaName, timeAgo(createdAt)].filter(Boolean).join(' · ')}
    >
      {author.id === me.id ? (
        <IconButton
          icon="delete-outline"
          label={`Delete this ${noun}`}
          color={colors.muted}
          onPress={askToDelete}
          style={styles.corner}
        />
      ) : (
        <ReportButton
          targetType={noun}
          targetId={id}
          otherChoices={[blockAuthor]}
          onClosed={refresh}
          style={styles.corner}
        />
      )}
    </PersonLine>
  );
};

const styles = StyleSheet.create({
  corner: { marginRight: -10 },
});

export default Byline;
