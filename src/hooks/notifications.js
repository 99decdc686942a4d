import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationsApi } from '../services/notifications';
import { toast } from '../utils/toast';
import { usePagedQuery } from './paging';

export const NOTIFICATIONS = ['notifications'];

const meta = { stored: true, live: true };

export const useInbox = () =>
  usePagedQuery({ queryKey: [...NOTIFICATIONS, 'inbox'], fetchPage: notificationsApi.inbox, meta });

export const useUnreadNotifications = () =>
  useQuery({ queryKey: [...NOTIFICATIONS, 'unread'], queryFn: notificationsApi.unread, meta }).data
    ?.count ?? 0;

const useMarking = (options) => {
  const queryClient = useQueryClient();
  return useMutation({
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS }),
    ...options,
  });
};

// Nobody asked for this change, so offline it waits for the network instead of complaining.
export const useMarkRead = () =>
  useMarking({ mutationFn: notificationsApi.markRead, networkMode: 'online' });

export const useMarkAllRead = () =>
  useMarking({ mutationFn: notificationsApi.markAllRead, onError: toast.failed });
