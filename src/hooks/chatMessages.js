import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { chatApi } from '../services/chat';
import { dropDraft, saveDraft, useDrafts } from '../stores/drafts';
import { outbox, useOutbox } from '../stores/outbox';
import { useSession } from '../stores/session';
import { chatRows } from '../utils/chatRows';
import { createTranscript, hasEarlier, lacksFirstPage, unbrokenRun } from '../utils/transcript';
import { chatKeys } from './chat';
import { useIsOnline } from './network';
import { NOTIFICATIONS } from './notifications';

// What is kept of a chat that is not open, so that many fit on the device.
const MESSAGES_KEPT = 100;

export const transcriptOf = (queryClient, threadId) => {
  const queryKey = chatKeys.messages(threadId);
  const { userId } = useSession.getState();
  return createTranscript({
    read: () => queryClient.getQueryData(queryKey) ?? [],
    write: (messages) => {
      // A page can arrive after its reader has signed out.
      if (useSession.getState().userId !== userId) return;
      const isOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
      queryClient.setQueryData(queryKey, isOpen ? messages : messages.slice(-MESSAGES_KEPT));
    },
    fetchPage: (query) => chatApi.history(threadId, query),
  });
};

/** `content` is `{text}` or `{localUri}`. */
export const queueMessage = (threadId, content) =>
  outbox.enqueue({
    ...content,
    threadId,
    clientId: randomUUID(),
    queuedAt: new Date().toISOString(),
  });

/** Like `useState`, for text that is kept when the chat or the app is closed. */
export const useMessageDraft = (threadId) => {
  const key = `chat/${threadId}`;
  return [
    useDrafts(({ forms }) => forms[key]?.text ?? ''),
    (text) => (text ? saveDraft(key, { text }) : dropDraft(key)),
  ];
};

/** Marks as read what is on screen: nothing past a gap, and nothing while the app is behind. */
const useReadMark = (thread, messages) => {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canMark = [useIsFocused(), useIsOnline(), isInFront].every(Boolean);
  const seq = unbrokenRun(messages).findLast(({ senderId }) => senderId !== userId)?.seq ?? 0;
  const isDue = canMark && !lacksFirstPage(messages) && seq > thread.readSeq;

  const { mutate } = useMutation({
    mutationFn: (upTo) => chatApi.markRead(thread.id, upTo),
    retry: 3,
    onSuccess: () => {
      for (const queryKey of [chatKeys.overview, NOTIFICATIONS])
        queryClient.invalidateQueries({ queryKey });
    },
  });
  useEffect(() => {
    if (isDue) mutate(seq);
  }, [isDue, seq, mutate]);
};

/** An open thread's `rows`, sent and unsent, with the query that keeps them up to date. */
export const useMessages = (thread) => {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const { entries } = useOutbox();
  const transcript = useMemo(() => transcriptOf(queryClient, thread.id), [queryClient, thread.id]);

  const query = useQuery({
    queryKey: chatKeys.messages(thread.id),
    queryFn: transcript.catchUp,
    initialData: thread.lastMessage ? [thread.lastMessage] : [],
    staleTime: 0,
    meta: { stored: true, live: true },
  });
  const messages = query.data;
  const earlier = useMutation({ mutationFn: transcript.loadEarlier });
  useReadMark(thread, messages);
  // Writing to a closed thread trims it.
  useEffect(() => () => transcript.add([]), [transcript]);

  return {
    query,
    earlier,
    hasEarlier: hasEarlier(messages),
    isLoading: query.isFetching && lacksFirstPage(messages),
    rows: useMemo(
      () => chatRows({ thread, messages, entries, userId }),
      [thread, messages, entries, userId],
    ),
  };
};
