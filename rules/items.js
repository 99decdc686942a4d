import * as z from 'zod';
import { choice, line, oneOf, optional, rupees, uuid } from './fields.js';
import {
  creationDefaults,
  IN_REVIEW,
  nearbyQuery,
  priceBound,
  publishedFields,
  publishedReply,
  sortAmong,
  withOrderedRange,
} from './publishing.js';

export const CATEGORIES = {
  furniture: 'Furniture',
  appliance: 'Appliances',
  electronics: 'Electronics',
  household: 'Household',
};
export const CONDITIONS = { like_new: 'Like new', good: 'Good', fair: 'Fair' };
export const SORTS = {
  newest: 'Newest first',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
};

export const MAX_SEARCH_LENGTH = 100;

export const itemLifecycle = {
  noun: 'item',
  limit: 50,
  badgeNeeded: () => 'id',
  rejectedStatus: 'removed',
  statuses: {
    draft: 'Draft',
    [IN_REVIEW]: 'Under review',
    active: 'Live',
    sold: 'Sold',
    removed: 'Not approved',
  },
  moves: {
    draft: { edit: 'draft', publish: IN_REVIEW },
    [IN_REVIEW]: { edit: IN_REVIEW, sold: 'sold' },
    active: { edit: IN_REVIEW, sold: 'sold' },
    sold: { relist: 'active' },
    removed: { edit: IN_REVIEW },
  },
};

const fields = {
  ...publishedFields,
  category: choice(CATEGORIES, 'Choose a category.'),
  title: line({ missing: 'Say what you are selling.', min: 2, max: 100 }),
  price: rupees({ label: 'price', min: 0, max: 1_000_000 }),
  condition: choice(CONDITIONS, 'Choose its condition.'),
};

export const itemInput = z.object({ ...fields, ...creationDefaults });

export const itemChanges = z.object(fields).partial();

export const itemQuery = withOrderedRange(
  nearbyQuery.extend({
    q: optional(line({ max: MAX_SEARCH_LENGTH })),
    category: optional(fields.category),
    condition: optional(fields.condition),
    priceMin: priceBound('price'),
    priceMax: priceBound('price'),
    sort: sortAmong(SORTS),
  }),
  'priceMin',
  'priceMax',
);

export const itemReply = publishedReply.extend({
  ownerId: uuid,
  sellerId: uuid,
  category: oneOf(CATEGORIES),
  title: z.string(),
  price: z.number(),
  condition: oneOf(CONDITIONS),
  status: oneOf(itemLifecycle.statuses),
});

/** With what only the seller and moderators are given. */
export const ownItemReply = itemReply.extend({ rejectReason: z.string().nullish() });
