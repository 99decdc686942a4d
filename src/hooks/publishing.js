import { useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { badgeCovers } from '../../rules/kyc';
import { publishingApi } from '../services/publishing';
import { toast } from '../utils/toast';
import { useMe } from './accounts';
import { findInLists, usePagedQuery } from './paging';

/** The hooks that `listings` and `items` both have. */
export const createPublishingHooks = (collection, lifecycle) => {
  const api = publishingApi(collection);
  const listsKey = [collection, 'lists'];
  const recordKey = (id) => [collection, 'one', id];

  const recordQuery = (queryClient, id) => ({
    queryKey: recordKey(id),
    queryFn: () => api.read(id),
    initialData: () => findInLists(queryClient, listsKey, id),
    initialDataUpdatedAt: 0,
    meta: { stored: true, live: true },
  });

  const useRemember = () => {
    const queryClient = useQueryClient();
    return (record) => {
      queryClient.setQueryData(recordKey(record.id), record);
      // Its own key too: the review may have finished before this reply arrived.
      queryClient.invalidateQueries({ queryKey: [collection] });
      return record;
    };
  };

  return {
    lifecycle,
    listsKey,

    useSearch: (filters) =>
      usePagedQuery({
        queryKey: [...listsKey, 'search', filters],
        fetchPage: (page) => api.search({ ...filters, ...page }),
        meta: { stored: true },
      }),

    useMine: () =>
      usePagedQuery({
        queryKey: [...listsKey, 'mine'],
        fetchPage: api.mine,
        meta: { stored: true, live: true },
      }),

    useOne: (id) => useQuery(recordQuery(useQueryClient(), id)),

    useSeveral: (ids) => {
      const queryClient = useQueryClient();
      return useQueries({ queries: ids.map((id) => recordQuery(queryClient, id)) });
    },

    /** Gives `save(values, attemptKey)`. A new post by someone not yet verified is kept as a draft. */
    useSave: (id) => {
      const { badge } = useMe();
      const remember = useRemember();
      return async (values, attemptKey) => {
        const draft = !badgeCovers(badge, lifecycle.badgeNeeded(values));
        return remember(
          await (id ? api.edit(id, values) : api.create({ ...values, draft }, attemptKey)),
        );
      };
    },

    useAction: (id, onSuccess) => {
      const remember = useRemember();
      return useMutation({
        mutationFn: async (action) => remember(await api.act(id, action)),
        onSuccess,
        onError: toast.failed,
      });
    },

    useRemove: (id) => {
      const queryClient = useQueryClient();
      return useMutation({
        mutationFn: () => api.remove(id),
        onSuccess: () => {
          queryClient.invalidateQueries({ queryKey: recordKey(id), refetchType: 'none' });
          queryClient.invalidateQueries({ queryKey: listsKey });
        },
        onError: toast.failed,
      });
    },
  };
};
