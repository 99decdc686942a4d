import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { counted } from '../../../rules/text';
import { useLikes, useRemovePost } from '../../hooks/community';
import { colors, space } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Byline from './Byline';
import PostPhotos from './PostPhotos';

const LINES_IN_A_FEED = 6;

const Reaction = ({ icon, iconColor, label, ...props }) => (
  <Touchable style={styles.target} {...props}>
    <Icon name={icon} color={iconColor} />
    <Text variant="label" color={colors.secondary}>
      {label}
    </Text>
  </Touchable>
);

const Reactions = ({ post, onComment }) => {
  const { isLiked, likeCount, toggle } = useLikes(post);
  return (
    <Row gap={20} wrap style={styles.reactions}>
      <Reaction
        icon={isLiked ? 'heart' : 'heart-outline'}
        iconColor={isLiked ? colors.heart : colors.secondary}
        label={likeCount > 0 ? counted(likeCount, 'like') : 'Like'}
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${counted(likeCount, 'like')}`}
        onPress={toggle}
      />
      <Reaction
        icon="comment-outline"
        label={post.commentCount > 0 ? counted(post.commentCount, 'comment') : 'Comment'}
        onPress={onComment}
      />
    </Row>
  );
};

/** In a feed it is cut short, and opens the post's own screen, where it `isWhole`. */
const PostCard = ({ post, isWhole = false, onComment, onDeleted }) => {
  const navigation = useNavigation();
  const remove = useRemovePost(onDeleted);
  const open = () => navigation.navigate('CommunityPost', { id: post.id });

  return (
    <Card role="article">
      <Byline noun="post" written={post} size={40} onDelete={remove} />
      {isWhole ? (
        <Text selectable>{post.text}</Text>
      ) : (
        <Touchable role="link" onPress={open}>
          <Text numberOfLines={LINES_IN_A_FEED}>{post.text}</Text>
        </Touchable>
      )}
      {post.images.length > 0 && <PostPhotos urls={post.images} />}
      {post.tags.length > 0 && (
        <Row wrap style={styles.tags}>
          {post.tags.map((tag) => (
            <Touchable
              key={tag}
              role="link"
              onPress={() => navigation.navigate('Community', { tag })}
              style={styles.target}
            >
              <Text variant="label" color={colors.action} numberOfLines={1}>
                #{tag}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {post.status === 'visible' && <Reactions post={post} onComment={onComment ?? open} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    minHeight: space.touch,
    minWidth: space.touch,
  },
  // The targets are taller than their words, and take up the gaps around them.
  tags: { columnGap: 12, marginVertical: -10, rowGap: 0 },
  reactions: { borderTopColor: colors.border, borderTopWidth: 1, marginBottom: -12, rowGap: 0 },
});

export default PostCard;
