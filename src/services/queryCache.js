import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { DAY, SECOND } from '../../rules/time';
import { deviceStorage } from '../stores/device';

const STORED_FOR = 20 * DAY;
// Android cannot read back a value of over about 2 MB, and a Devanagari character takes 3 bytes.
const STORED_CHARACTERS = 600_000;
const STORED_PAGES = 3;

export const ME = ['me'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND,
      gcTime: STORED_FOR,
      retry: (failures, { status }) => failures < 1 && !(status < 500),
    },
    // By default an offline change would wait in silence. It should fail, and say so.
    mutations: { networkMode: 'always' },
  },
});

const isProfile = ({ queryKey }) => queryKey.length === 1 && queryKey[0] === ME[0];

const withFirstPages = (query) => {
  const { data } = query.state;
  const kept = data.pages && {
    pages: data.pages.slice(0, STORED_PAGES),
    pageParams: data.pageParams.slice(0, STORED_PAGES),
  };
  // What was seen is worth showing even if a later refresh failed, and is stale when it is read back.
  const state = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...query, state: { ...query.state, ...state, data: kept ?? data } };
};

/** The profile, then the most recently fetched queries that fit. */
export const serializeCache = (cache) => {
  const byWorth = (a, b) =>
    isProfile(b) - isProfile(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
  let room = STORED_CHARACTERS;
  const queries = cache.clientState.queries
    .map(withFirstPages)
    .sort(byWorth)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
};

// A query is stored only if its `meta` asks. What a moderator reads may be private, so none is.
const isStored = (query) =>
  query.state.data != null &&
  (isProfile(query) || (query.meta?.stored && !queryClient.getQueryData(ME)?.isModerator));

/** Fills the cache from the device and keeps the device up to date. Gives a function that stops. */
export const restoreCache = async () => {
  const options = {
    queryClient,
    maxAge: STORED_FOR,
    dehydrateOptions: { shouldDehydrateQuery: isStored },
    persister: createAsyncStoragePersister({
      storage: deviceStorage,
      key: 'cache',
      serialize: serializeCache,
    }),
  };
  // The library discards a cache that it cannot read, and all of it can be fetched again.
  await persistQueryClientRestore(options).catch(() => {});
  return persistQueryClientSubscribe(options);
};
