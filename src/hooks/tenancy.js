import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from './live';
import { findInLists, usePagedQuery } from './paging';

/** Properties, invites and requests show parts of each other, so they are refreshed together. */
export const TENANCY = 'tenancy';

export const useRefreshTenancy = () => {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: [TENANCY] });
  };
};

export const recordKey = (collection, id) => [TENANCY, collection, 'one', id];

// The other side may act at any time, so a query asks again whenever its screen opens. A request
// that waits for the batch has no notification yet, so it has an event of its own.
const useFreshOptions = (queryKey) => {
  const queryClient = useQueryClient();
  useSocketEvent('maintenance:opened', () => queryClient.invalidateQueries({ queryKey }));
  return { queryKey, staleTime: 0, meta: { stored: true, live: true } };
};

export const useTenancyList = (collection, api, filters) =>
  usePagedQuery({
    ...useFreshOptions([TENANCY, collection, 'lists', filters]),
    fetchPage: (page) => api.list({ ...filters, ...page }),
  });

export const useTenancyRecord = (collection, api, id) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...useFreshOptions(recordKey(collection, id)),
    queryFn: () => api.read(id),
    initialData: () => findInLists(queryClient, [TENANCY, collection, 'lists'], id),
  });
};
