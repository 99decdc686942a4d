import { useQuery } from '@tanstack/react-query';
import { estimatesApi } from '../services/estimates';
import { useRefresh } from './changes';

const RECENT = ['estimates'];
const RECENT_SHOWN = 10;

export const useRecentEstimates = () =>
  useQuery({
    queryKey: RECENT,
    queryFn: () => estimatesApi.recent(RECENT_SHOWN),
    meta: { stored: true },
  });

/** Gives `ask(home, attemptKey)`. */
export const useAskEstimate = () => {
  const refresh = useRefresh(RECENT);
  return async (home, attemptKey) => {
    const estimate = await estimatesApi.ask(home, attemptKey);
    refresh();
    return estimate;
  };
};
