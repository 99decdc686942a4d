import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toast } from '../utils/toast';

/** Gives a function that fetches everything under `queryKey` again. */
export const useRefresh = (queryKey) => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey });
};

/**
 * A mutation that ends in a toast, and refreshes `queryKey`. A refusal refreshes too: it usually
 * means that someone else got there first.
 */
export const useChange = (queryKey, mutationFn, outcome, onDone) => {
  const refresh = useRefresh(queryKey);
  return useMutation({
    mutationFn,
    onSuccess: (_, subject) => {
      toast.done(outcome);
      onDone?.(subject);
    },
    onError: toast.failed,
    onSettled: () => {
      refresh();
    },
  });
};
