import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { commentInput, postFormInput } from '../../rules/community';
import { communityApi } from '../services/community';
import { toast } from '../utils/toast';
import { useChange, useRefresh } from './changes';
import { useServerForm } from './forms';
import { findInLists, usePagedQuery } from './paging';

const COMMUNITY = ['community'];
const FEEDS = ['community', 'feed'];
const postKey = (id) => ['community', 'post', id];
const meta = { stored: true, live: true };

export const useRefreshCommunity = () => useRefresh(COMMUNITY);

export const useFeed = ({ areaKey, tag }) =>
  usePagedQuery({
    queryKey: [...FEEDS, { areaKey, tag }],
    fetchPage: (page) => communityApi.feed({ areaKey, tag, ...page }),
    enabled: Boolean(areaKey),
    meta,
  });

export const usePost = (id) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKey(id),
    queryFn: () => communityApi.read(id),
    initialData: () => findInLists(queryClient, FEEDS, id),
    staleTime: 0,
    meta,
  });
};

export const useComments = (postId) =>
  usePagedQuery({
    queryKey: ['community', 'comments', postId],
    fetchPage: (page) => communityApi.comments(postId, page),
    staleTime: 0,
    meta,
  });

/** A post's likes as they will be once a tap has reached the server. */
export const useLikes = (post) => {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'likes' },
    mutationFn: ({ id, isLiked }) => (isLiked ? communityApi.like : communityApi.unlike)(id),
    // Patched in place: fetching the feed again would move it under the reader's thumb.
    onSuccess: (likes, { id }) => {
      const patch = (cached) => (cached?.id === id ? { ...cached, ...likes } : cached);
      const patchPage = (page) => ({ ...page, items: page.items.map(patch) });
      queryClient.setQueryData(postKey(id), patch);
      queryClient.setQueriesData(
        { queryKey: FEEDS },
        (feed) => feed && { ...feed, pages: feed.pages.map(patchPage) },
      );
    },
    onError: toast.failed,
  });

  // Rows are recycled, so the tap in flight may have been on another post.
  const { isLiked } = isPending && variables.id === post.id ? variables : post;
  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggle: () => mutate({ id: post.id, isLiked: !isLiked }),
  };
};

export const useRemovePost = (onDone) =>
  useChange(COMMUNITY, communityApi.removePost, 'Post deleted', onDone).mutate;

export const useRemoveComment = () =>
  useChange(COMMUNITY, communityApi.removeComment, 'Comment deleted').mutate;

export const usePostForm = ({ areaKey, areaName, onDone }) => {
  const refresh = useRefreshCommunity();
  return useServerForm({
    schema: postFormInput,
    defaultValues: { areaKey, areaName, text: '', images: [], tags: [], typedTags: '' },
    draftKey: 'post',
    send: communityApi.post,
    onDone: (post) => {
      refresh();
      onDone(post);
    },
  });
};

export const useCommentForm = ({ postId, onShown }) => {
  const refresh = useRefreshCommunity();
  const form = useServerForm({
    schema: commentInput,
    defaultValues: { text: '' },
    draftKey: `comment/${postId}`,
    send: (values, attemptKey) => communityApi.comment(postId, values, attemptKey),
    fieldFor: () => 'text',
    onDone: () => {
      form.startOver();
      refresh().then(onShown);
    },
  });
  return form;
};
