import * as z from 'zod';
import {
  calendarDate,
  choice,
  deposit,
  line,
  oneOf,
  optional,
  rent,
  rupees,
  setOf,
  timestamp,
  uuid,
  wholeNumber,
} from './fields.js';
import { habitsInput, habitsReply } from './habits.js';
import { verifiedOnly } from './propertyChecks.js';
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

export const KINDS = { rental: 'Rental', flatmate: 'Flatmate' };
export const TYPES = {
  '1RK': '1 RK',
  '1BHK': '1 BHK',
  '2BHK': '2 BHK',
  '3BHK+': '3+ BHK',
  flat: 'Flat',
  house: 'House',
  PG: 'PG',
  room: 'Room',
};
export const FURNISHINGS = { none: 'Unfurnished', semi: 'Semi-furnished', full: 'Fully furnished' };
export const GENDER_PREFS = { any: 'Anyone', male: 'Men', female: 'Women' };
export const SHARINGS = { single: 'Private room', double: 'Two sharing', triple: 'Three or more' };
export const MEALS = { none: 'No meals', breakfast: 'Breakfast', all: 'All meals' };
export const SORTS = { newest: 'Newest first', rent_asc: 'Lowest rent', rent_desc: 'Highest rent' };

export const listingLifecycle = {
  noun: 'listing',
  limit: 20,
  badgeNeeded: ({ kind }) => (kind === 'rental' ? 'landlord' : 'id'),
  rejectedStatus: 'rejected',
  statuses: {
    draft: 'Draft',
    [IN_REVIEW]: 'Under review',
    active: 'Live',
    paused: 'Paused',
    rejected: 'Not approved',
    removed: 'Deleted',
  },
  moves: {
    draft: { edit: 'draft', publish: IN_REVIEW },
    [IN_REVIEW]: { edit: IN_REVIEW, pause: 'paused' },
    active: { edit: IN_REVIEW, pause: 'paused' },
    paused: { edit: 'paused', resume: 'active' },
    rejected: { edit: IN_REVIEW },
  },
};

export const typesFor = (kind) => {
  const { room, ...whole } = TYPES;
  return kind === 'flatmate' ? { room, ...whole } : whole;
};

/** The types that a search for `type` finds. */
export const typesMatching = (type) =>
  type === 'flat' ? ['flat', '1RK', '1BHK', '2BHK', '3BHK+'] : [type];

/** Whether strangers will live together, so that gender and habits matter. */
export const isShared = ({ kind, type }) => kind === 'flatmate' || type === 'PG';

export const listingTitle = ({ kind, type, areaName }) => {
  const place = areaName.split(',')[0];
  if (kind === 'rental' || type === 'PG' || type === 'room') return `${TYPES[type]} in ${place}`;
  return `Share a ${/^\d/.test(type) ? TYPES[type] : type} in ${place}`;
};

export const moveInTotal = ({ rent, deposit, maintenanceCharge }) =>
  rent + deposit + (maintenanceCharge ?? 0);

const fields = {
  ...publishedFields,
  kind: choice(KINDS, 'Choose rental or flatmate.'),
  type: choice(TYPES, 'Choose the type of home.'),
  rent,
  deposit,
  furnishing: choice(FURNISHINGS, 'Choose the furnishing.'),
  genderPref: optional(choice(GENDER_PREFS, 'Choose who it is for.')),
  amenities: setOf(z.array(line({ max: 40 })).max(30, 'Choose at most 30 amenities.')),
  sqft: optional(wholeNumber({ label: 'floor area', min: 30, max: 50_000 })),
  availableFrom: optional(calendarDate),
  maintenanceCharge: optional(rupees({ label: 'maintenance charge', min: 0, max: 200_000 })),
  address: optional(line({ max: 300 })),
  sharing: optional(choice(SHARINGS, 'Choose the sharing.')),
  meals: optional(choice(MEALS, 'Choose the meals.')),
  habits: habitsInput,
};

// Answers left over from another type, as when a PG is changed to a flat, are dropped.
const withoutStaleAnswers = (listing) => ({
  ...listing,
  genderPref: listing.genderPref ?? (isShared(listing) ? 'any' : null),
  ...(!isShared(listing) && { genderPref: null, habits: {} }),
  ...(listing.type !== 'PG' && { sharing: null, meals: null }),
});

export const listingInput = z
  .object({
    ...fields,
    ...creationDefaults,
    amenities: fields.amenities.default([]),
    habits: fields.habits.default({}),
  })
  .refine(({ kind, type }) => type in typesFor(kind), {
    path: ['type'],
    error: 'A single room is posted as a flatmate listing.',
  })
  .overwrite(withoutStaleAnswers);

export const listingChanges = z.object(fields).partial();

export const listingQuery = withOrderedRange(
  nearbyQuery.extend({
    kind: optional(fields.kind),
    // In a query string an unescaped "+" arrives as a space.
    type: optional(z.preprocess((type) => (type === '3BHK ' ? '3BHK+' : type), fields.type)),
    rentMin: priceBound('rent'),
    rentMax: priceBound('rent'),
    furnishing: optional(fields.furnishing),
    genderPref: fields.genderPref,
    propertyVerified: verifiedOnly,
    sort: sortAmong(SORTS),
  }),
  'rentMin',
  'rentMax',
);

export const listingReply = publishedReply.extend({
  ownerId: uuid,
  kind: oneOf(KINDS),
  type: oneOf(TYPES),
  rent: z.number(),
  deposit: z.number(),
  furnishing: oneOf(FURNISHINGS),
  genderPref: oneOf(GENDER_PREFS).nullable(),
  amenities: z.array(z.string()),
  sqft: z.number().nullable(),
  availableFrom: z.string().nullable(),
  maintenanceCharge: z.number().nullable(),
  sharing: oneOf(SHARINGS).nullable(),
  meals: oneOf(MEALS).nullable(),
  habits: habitsReply,
  propertyVerifiedOn: z.string().nullable(),
  status: oneOf(listingLifecycle.statuses),
});

/** With the fields that only the owner and moderators are given. */
export const ownListingReply = listingReply.extend({
  address: z.string().nullish(),
  rejectReason: z.string().nullish(),
  availabilityAskedAt: timestamp.nullish(),
});
