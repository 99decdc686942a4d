import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import AboveKeyboard from '../../components/common/AboveKeyboard';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import PagedList from '../../components/common/PagedList';
import QueryView, { isGone } from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Section from '../../components/common/Section';
import StateMessage from '../../components/common/StateMessage';
import Text from '../../components/common/Text';
import Byline from '../../components/community/Byline';
import CommentForm from '../../components/community/CommentForm';
import PostCard from '../../components/community/PostCard';
import { useComments, usePost, useRefreshCommunity, useRemoveComment } from '../../hooks/community';
import { useGoBack } from '../../hooks/navigation';

const GONE = {
  icon: 'eye-off-outline',
  tone: 'neutral',
  title: 'This post is not available',
  message: 'It was deleted, or is hidden for review.',
};

const Comment = ({ comment }) => (
  <Card role="article" style={styles.comment}>
    <Byline noun="comment" written={comment} size={32} onDelete={useRemoveComment()} />
    <Text selectable>{comment.text}</Text>
  </Card>
);

const WhyHidden = ({ reason }) =>
  reason ? (
    <Notice tone="danger" title="Taken down by a moderator" message={reason} />
  ) : (
    <Notice
      tone="caution"
      title="Under review"
      message="Neighbours cannot see this post until a moderator has read it."
    />
  );

const CommunityPostScreen = ({ route, navigation }) => {
  const { id } = route.params;
  const goBack = useGoBack();
  const query = usePost(id);
  const comments = useComments(id);
  const refresh = useRefreshCommunity();
  const list = useRef(null);
  const input = useRef(null);
  const post = query.data;

  if (!post || isGone(query)) {
    const action = { title: 'See other posts', onPress: () => navigation.popTo('Community') };
    return (
      <Screen title="Post">
        <Scroller>
          {isGone(query) ? (
            <StateMessage {...GONE} action={action} />
          ) : (
            <QueryView query={{ ...query, refetch: refresh }} />
          )}
        </Scroller>
      </Screen>
    );
  }

  const isVisible = post.status === 'visible';
  const showNewest = () => list.current?.scrollToEnd();

  return (
    <AboveKeyboard>
      <Screen
        title="Post"
        footer={
          isVisible && <CommentForm key={id} postId={id} inputRef={input} onShown={showNewest} />
        }
      >
        <PagedList
          ref={list}
          query={{ ...comments, refetch: refresh }}
          header={
            <>
              {!isVisible && <WhyHidden reason={post.removalReason} />}
              <PostCard
                post={post}
                isWhole
                onComment={() => input.current.focus()}
                onDeleted={goBack}
              />
              <Section title="Comments" />
            </>
          }
          renderRow={(comment) => <Comment comment={comment} />}
          empty={{
            icon: 'comment-outline',
            title: 'No comments yet',
            message: isVisible && 'Be the first to reply.',
          }}
        />
      </Screen>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  comment: { gap: 4, paddingTop: 8 },
});

export default CommunityPostScreen;
