import { useQuery } from '@tanstack/react-query';
import { hasRentRange } from '../../rules/fairRent';
import { listingLifecycle } from '../../rules/listings';
import { listingsApi } from '../services/listings';
import { createPublishingHooks } from './publishing';

export const listingHooks = createPublishingHooks('listings', listingLifecycle);

export const useListing = listingHooks.useOne;

export const useFairRent = (listing) =>
  useQuery({
    // With the rent in the key, a mark is never shown beside a rent that it did not judge.
    queryKey: ['listings', 'fairRent', listing.id, listing.rent],
    queryFn: () => listingsApi.fairRent(listing.id),
    enabled: hasRentRange(listing),
    meta: { stored: true },
  });
