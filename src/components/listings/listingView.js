import { BADGES } from '../../../rules/kyc';
import { listingLifecycle, listingTitle } from '../../../rules/listings';
import { listingHooks } from '../../hooks/listings';
import RentMark from './RentMark';
import StillFreePrompt from './StillFreePrompt';

/** What the shared publishing components need to know of listings. */
export const listingView = {
  hooks: listingHooks,
  routes: { one: 'Listing', edit: 'EditListing' },
  priceField: 'rent',
  priceUnit: '/ month',
  titleOf: listingTitle,
  badgeOf: (listing) => BADGES[listingLifecycle.badgeNeeded(listing)],
  contextTypeOf: ({ kind }) => (kind === 'flatmate' ? 'flatmate' : 'listing'),
  PriceMark: RentMark,
  OwnerPrompt: StillFreePrompt,
};
