import { useMutation, useQueryClient } from '@tanstack/react-query';
import { MAX_SAVED_SEARCHES, searchTitle } from '../../rules/searches';
import { searchesApi } from '../services/searches';
import { confirm } from '../stores/confirmation';
import { toast } from '../utils/toast';
import { usePagedQuery } from './paging';

const SEARCHES = ['searches'];

export const useSavedSearches = () =>
  usePagedQuery({
    queryKey: SEARCHES,
    fetchPage: (page) => searchesApi.list({ ...page, limit: MAX_SAVED_SEARCHES }),
    meta: { stored: true },
  });

const useSearchChange = (mutationFn, outcome) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      toast.done(outcome);
      return queryClient.invalidateQueries({ queryKey: SEARCHES });
    },
    onError: toast.failed,
  });
};

export const useSaveSearch = () =>
  useSearchChange(searchesApi.save, "Saved. We'll tell you of each new match.");

/** `remove(search)` asks first. */
export const useRemoveSearch = () => {
  const { mutate, isPending } = useSearchChange(searchesApi.remove, 'Search deleted');
  const remove = async (search) => {
    const question = {
      title: 'Delete this saved search?',
      message: `${searchTitle(search)}. You will no longer be told of new matches.`,
      action: 'Delete search',
    };
    if (await confirm(question)) mutate(search.id);
  };
  return { remove, isPending };
};
