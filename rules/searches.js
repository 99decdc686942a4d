import * as z from 'zod';
import { optional, timestamp, uuid } from './fields.js';
import { FURNISHINGS, GENDER_PREFS, listingQuery, TYPES } from './listings.js';
import { formatRupees } from './money.js';
import { publishedFields, withOrderedRange } from './publishing.js';

export const MAX_SAVED_SEARCHES = 20;

const { cursor, limit, sort, ...filterFields } = listingQuery.shape;

export const savedSearchInput = withOrderedRange(
  z.object({ ...filterFields, areaName: optional(publishedFields.areaName) }),
  'rentMin',
  'rentMax',
);

/** What decides a search's matches: its filters that are set, without its order or paging. */
export const filtersOf = (search) =>
  Object.fromEntries(
    Object.keys(filterFields)
      .filter((name) => search[name] != null && search[name] !== false)
      .map((name) => [name, search[name]]),
  );

export const isSameSearch = (one, other) =>
  JSON.stringify(filtersOf(one)) === JSON.stringify(filtersOf(other));

const SOUGHT = { rental: 'Rentals', flatmate: 'Flatmates' };

export const searchTitle = ({ filters: { kind }, areaName }) =>
  `${SOUGHT[kind] ?? 'Homes'} ${areaName ? `near ${areaName}` : 'anywhere'}`;

const describeRent = (min, max) => {
  if (max == null) return min > 0 && `From ${formatRupees(min)}`;
  return min > 0 ? `${formatRupees(min)} to ${formatRupees(max)}` : `Up to ${formatRupees(max)}`;
};

/** Each filter in a few words. */
export const describeFilters = (filters) =>
  [
    TYPES[filters.type],
    describeRent(filters.rentMin, filters.rentMax),
    FURNISHINGS[filters.furnishing],
    filters.genderPref && `Open to ${GENDER_PREFS[filters.genderPref].toLowerCase()}`,
    filters.propertyVerified && 'Verified properties',
    filters.geohash && `Within ${filters.radiusKm} km`,
  ].filter(Boolean);

export const savedSearchReply = z.object({
  id: uuid,
  filters: z
    .record(z.string(), z.unknown())
    .meta({ description: 'To be given to `GET /listings` as they are' }),
  areaName: z.string().nullable(),
  createdAt: timestamp,
});
