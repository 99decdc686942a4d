import { listingLifecycle } from '../../rules/listings';
import { createPublishingHooks } from './publishing';

export const listingHooks = createPublishingHooks('listings', listingLifecycle);

export const useListing = listingHooks.useOne;
