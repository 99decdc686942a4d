import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { outbox, useUploadProgress } from '../stores/outbox';
import { useSession } from '../stores/session';
import { keepSending } from '../utils/outbox';
import { hasGap } from '../utils/transcript';
import { chatKeys, withLaterMarks } from './chat';
import { transcriptOf } from './chatMessages';
import { useSocket, useSocketEvent } from './live';
import { usePhotoUpload } from './media';
import { useIsOnline } from './network';

const OVERVIEW_REFRESH_MS = 1000;

const useOutboxSending = (onSent) => {
  const socket = useSocket();
  const isOnline = useIsOnline();
  const uploadPhoto = usePhotoUpload('chat');
  const reportSent = useEffectEvent(onSent);
  const upload = useEffectEvent(({ localUri, clientId }) =>
    uploadPhoto(localUri, (share) => useUploadProgress.setState({ [clientId]: share }, true)),
  );

  useEffect(() => {
    if (!socket || !isOnline) return undefined;
    return keepSending({
      outbox,
      socket,
      upload: (entry) => upload(entry),
      onSent: (message) => reportSent(message),
    });
  }, [socket, isOnline]);

  // Back on a network, the old connection is dead, though it can look alive for most of a minute.
  useEffect(
    () => onlineManager.subscribe((isBack) => isBack && socket?.disconnect().connect()),
    [socket],
  );
};

/** Sends the outbox and applies live chat events, whichever screen is open. Mount it once. */
export const useChatSync = () => {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const refresh = (queryKey) => queryClient.invalidateQueries({ queryKey });
  const refreshOverview = useThrottledCallback(
    () => refresh(chatKeys.overview),
    OVERVIEW_REFRESH_MS,
  );

  const receive = (message) => {
    const transcript = transcriptOf(queryClient, message.threadId);
    transcript.add([message]);
    if (hasGap(transcript.read())) refresh(chatKeys.messages(message.threadId));
    refreshOverview();
  };

  const applyReadMark = (mark) => {
    const isMine = mark.userId === userId;
    const field = isMine ? 'readSeq' : 'otherReadSeq';
    queryClient.setQueryData(
      chatKeys.thread(mark.threadId),
      (thread) => thread && withLaterMarks(thread, { [field]: mark.seq }),
    );
    if (isMine) refreshOverview();
  };

  const refreshThread = ({ threadId }) => {
    refresh(chatKeys.thread(threadId));
    refreshOverview();
  };

  useOutboxSending((message) => receive({ ...message, senderId: userId }));
  useSocketEvent('message:new', receive);
  useSocketEvent('thread:read', applyReadMark);
  useSocketEvent('thread:blocked', refreshThread);
  useSocketEvent('thread:unblocked', refreshThread);
  useSocketEvent('thread:closed', refreshThread);
  useSocketEvent('register:changed', () =>
    [chatKeys.list, chatKeys.threads, chatKeys.transcripts].forEach(refresh),
  );
};
