import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { areasApi } from '../services/areas';
import { locateDevice } from '../services/location';
import { useChosenArea } from '../stores/area';
import { useMe } from './accounts';

const TYPING_PAUSE_MS = 150;
const SUGGESTIONS = 12;

/** Places that match what is being typed: any area, or with `citiesOnly` towns and cities. */
export const usePlaceSuggestions = (typed, { citiesOnly }) => {
  const { city } = useMe();
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const params = { q, limit: SUGGESTIONS };
  return useQuery({
    queryKey: ['areas', 'suggestions', { q, city, citiesOnly }],
    queryFn: () => (citiesOnly ? areasApi.cities(params) : areasApi.search({ ...params, city })),
    enabled: citiesOnly || q !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
};

export const useAreaNearMe = () =>
  useMutation({ mutationFn: async () => areasApi.nearest(await locateDevice()) });

/**
 * The area that the user chose, or until they do, their city. It is undefined while that is being
 * looked up, and null if there is none.
 */
export const useCurrentArea = () => {
  const chosen = useChosenArea(({ area }) => area);
  const { city } = useMe();
  const { data, isFetching } = useQuery({
    queryKey: ['areas', 'city', city],
    queryFn: () => areasApi.cities({ q: city, limit: 1 }),
    enabled: !chosen,
    staleTime: Infinity,
    meta: { stored: true },
  });
  return chosen ?? data?.[0] ?? (isFetching ? undefined : null);
};
