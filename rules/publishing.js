// What listings and items share: how they move between states, and how they are searched.
import * as z from 'zod';
import { personReply } from './accounts.js';
import {
  choice,
  fromText,
  geohash,
  latitude,
  line,
  longitude,
  optional,
  paragraph,
  rupees,
  timestamp,
  uploads,
  uuid,
} from './fields.js';
import { pageQuery } from './paging.js';

export const MAX_PHOTOS = 10;
export const DEFAULT_RADIUS_KM = 3;
export const MAX_RADIUS_KM = 25;

export const IN_REVIEW = 'pending_moderation';
/** The states that count towards a person's limit. */
export const COUNTED_STATUSES = ['active', IN_REVIEW];

/**
 * What an owner may do next. A lifecycle's `moves` map each state to its actions, and each action
 * to the state that follows. The server and the buttons both read it.
 */
export const ownerActions = (lifecycle, status) => Object.keys(lifecycle.moves[status] ?? {});

/** The state after an owner's action, or undefined if the action is not open to them. */
export const statusAfter = (lifecycle, { status, version, approvedVersion }, action) => {
  const next = lifecycle.moves[status]?.[action];
  return next === 'active' && approvedVersion !== version ? IN_REVIEW : next;
};

export const publishedFields = {
  areaName: line({ missing: 'Choose the locality.', max: 120 }),
  lat: latitude,
  lon: longitude,
  photos: uploads({ min: 1, max: MAX_PHOTOS }),
  description: paragraph({ min: 0, max: 3000 }),
};

export const creationDefaults = {
  description: publishedFields.description.default(''),
  draft: z.boolean().default(false),
};

const BAD_RADIUS = `Choose a distance of up to ${MAX_RADIUS_KM} km.`;
export const nearbyQuery = pageQuery.extend({
  geohash: optional(geohash),
  radiusKm: optional(
    fromText(Number, z.number(BAD_RADIUS).positive(BAD_RADIUS).max(MAX_RADIUS_KM, BAD_RADIUS)),
  ).transform((km) => km ?? DEFAULT_RADIUS_KM),
});

export const priceBound = (label) => optional(rupees({ label, min: 0, max: 100_000_000 }));

export const sortAmong = (sorts) =>
  optional(choice(sorts, 'Choose an order.')).transform((sort) => sort ?? 'newest');

export const withOrderedRange = (query, min, max) =>
  query.refine((filters) => (filters[min] ?? 0) <= (filters[max] ?? Infinity), {
    path: [max],
    error: 'The maximum must not be below the minimum.',
  });

export const publishedReply = z.object({
  id: uuid,
  areaName: z.string(),
  lat: z.number(),
  lon: z.number(),
  geohash: z.string(),
  photos: z.array(z.string()),
  description: z.string(),
  owner: personReply,
  createdAt: timestamp,
  updatedAt: timestamp,
});
