import { useInfiniteQuery } from '@tanstack/react-query';

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

/** A list that the server gives page by page. `data` is every item loaded so far. */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems,
    ...options,
  });

/** A record from the cached lists under `queryKey`, so that its screen can be drawn at once. */
export const findInLists = (queryClient, queryKey, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data?.pages ? allItems(state.data) : []))
    .find((record) => record.id === id);
