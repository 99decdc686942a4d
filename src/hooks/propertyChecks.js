import { useQuery, useQueryClient } from '@tanstack/react-query';
import { propertyChecksApi } from '../services/propertyChecks';

// Under the listings' key, so that an edit which moves the listing refreshes its check too.
const LISTINGS = ['listings'];

export const usePropertyCheck = (listingId) =>
  useQuery({
    queryKey: [...LISTINGS, 'propertyCheck', listingId],
    queryFn: () => propertyChecksApi.latest(listingId),
    select: ({ latest }) => latest,
    meta: { live: true },
  });

export const useSubmitPropertyCheck = (listingId) => {
  const queryClient = useQueryClient();
  return async (body, attemptKey) => {
    await propertyChecksApi.submit(listingId, body, attemptKey);
    await queryClient.invalidateQueries({ queryKey: LISTINGS });
  };
};
