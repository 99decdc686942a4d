import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { chatApi } from '../services/chat';
import { toast } from '../utils/toast';
import { findInLists, usePagedQuery } from './paging';

export const chatKeys = {
  overview: ['chat', 'overview'],
  list: ['chat', 'overview', 'list'],
  unread: ['chat', 'overview', 'unread'],
  threads: ['chat', 'thread'],
  thread: (id) => ['chat', 'thread', id],
  transcripts: ['chat', 'messages'],
  messages: (id) => ['chat', 'messages', id],
};

const meta = { stored: true, live: true };

export const useUnreadTotal = () =>
  useQuery({ queryKey: chatKeys.unread, queryFn: chatApi.unreadTotal, meta }).data ?? 0;

export const useThreads = () =>
  usePagedQuery({
    queryKey: chatKeys.list,
    fetchPage: chatApi.list,
    // Behind an open chat, the list would be fetched again for every message.
    subscribed: useIsFocused(),
    meta,
  });

/** Read marks only move forward, even when a reply is older than a live event. */
export const withLaterMarks = (thread, { readSeq = 0, otherReadSeq = 0 } = {}) => ({
  ...thread,
  readSeq: Math.max(thread.readSeq, readSeq),
  otherReadSeq: Math.max(thread.otherReadSeq, otherReadSeq),
});

export const useThread = (id) => {
  const queryClient = useQueryClient();
  const queryKey = chatKeys.thread(id);
  return useQuery({
    queryKey,
    queryFn: async () => withLaterMarks(await chatApi.read(id), queryClient.getQueryData(queryKey)),
    initialData: () => findInLists(queryClient, chatKeys.list, id),
    staleTime: 0,
    meta,
  });
};

/** `mutate({contextType, contextId})` gives the thread. One that was seen before needs no network. */
export const useOpenThread = () => {
  const queryClient = useQueryClient();
  const seenBefore = ({ contextId }) =>
    queryClient
      .getQueriesData({ queryKey: chatKeys.threads })
      .map(([, thread]) => thread)
      .find((thread) => thread?.contextId === contextId);

  return useMutation({
    mutationFn: async (context) => seenBefore(context) ?? chatApi.open(context),
    onSuccess: (thread) => queryClient.setQueryData(chatKeys.thread(thread.id), thread),
    onError: toast.failed,
  });
};
