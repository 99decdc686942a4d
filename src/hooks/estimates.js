import { useQuery, useQueryClient } from '@tanstack/react-query';
import { estimatesApi } from '../services/estimates';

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
  const queryClient = useQueryClient();
  return async (home, attemptKey) => {
    const estimate = await estimatesApi.ask(home, attemptKey);
    queryClient.invalidateQueries({ queryKey: RECENT });
    return estimate;
  };
};
