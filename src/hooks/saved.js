import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { savedApi } from '../services/saved';
import { toast } from '../utils/toast';
import { listingHooks } from './listings';
import { usePagedQuery } from './paging';

const LIST = [...listingHooks.listsKey, 'saved'];
const IDS = ['saved', 'ids'];

export const useSavedListings = () =>
  usePagedQuery({ queryKey: LIST, fetchPage: savedApi.list, meta: { stored: true } });

export const useSavedMark = (id) => {
  const queryClient = useQueryClient();
  const { data: isSaved = false } = useQuery({
    queryKey: IDS,
    queryFn: savedApi.ids,
    select: (ids) => ids.includes(id),
    meta: { stored: true },
  });
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'saved' },
    mutationFn: (change) => (change.isSaved ? savedApi.save : savedApi.unsave)(change.id),
    onSuccess: (reply, change) => {
      queryClient.setQueryData(IDS, (ids = []) => {
        const others = ids.filter((other) => other !== change.id);
        return change.isSaved ? [...others, change.id] : others;
      });
      queryClient.invalidateQueries({ queryKey: LIST });
    },
    onError: toast.failed,
  });

  // List rows are recycled, so a change in flight may be another listing's.
  const shown = isPending && variables.id === id ? variables.isSaved : isSaved;
  return { isSaved: shown, toggle: () => mutate({ id, isSaved: !shown }) };
};
