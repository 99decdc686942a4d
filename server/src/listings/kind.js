import {
  listingChanges,
  listingInput,
  listingLifecycle,
  listingQuery,
  listingReply,
  listingTitle,
  ownListingReply,
} from '../../../rules/listings.js';
import { formatRupees } from '../../../rules/money.js';

/** What the shared publishing code needs to know of listings. */
export const listingKind = {
  table: 'listings',
  priceField: 'rent',
  lifecycle: listingLifecycle,
  input: listingInput,
  changes: listingChanges,
  query: listingQuery,
  publicReply: listingReply,
  ownReply: ownListingReply,
  titleOf: listingTitle,
  textOf: ({ type, areaName, rent, deposit, amenities, description }) =>
    [
      `${type} in ${areaName}. Rent ${formatRupees(rent)}, deposit ${formatRupees(deposit)}.`,
      amenities.join(', '),
      description,
    ].join('\n'),
};
