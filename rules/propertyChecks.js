import * as z from 'zod';
import { fromText, line, optional, timestamp, uploads, uuid } from './fields.js';
import { firstSubmissionInput, MAX_PROPERTY_DOCS } from './kyc.js';

export const PROPERTY_BADGE = 'This property verified';

const PLACE = ['lat', 'lon', 'areaName', 'address'];
const spelling = (value) =>
  String(value ?? '')
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim();

/** Capitals, commas and spacing make no other address. */
export const isSamePlace = (one, other) =>
  PLACE.every((field) => spelling(one[field]) === spelling(other[field]));

/** Whoever looks for a flatmate is seldom the owner, so only rentals are checked. */
export const mayBeChecked = ({ kind, status }) => kind === 'rental' && status !== 'draft';

/** Whether a document may follow a listing's latest check, which may be null. */
export const takesDocument = (check) => !['pending', 'approved'].includes(check?.status);

const ANSWERS = new Map([
  ['true', true],
  ['false', false],
]);

/** The search filter. Switched off, it is the same as left out. */
export const verifiedOnly = optional(
  fromText(
    (text) => ANSWERS.get(text.trim().toLowerCase()) ?? text,
    z.boolean('Send true or false.'),
  ).transform((isWanted) => isWanted || null),
);

export const checkInput = z.object({
  address: optional(line({ min: 10, max: 300 })).meta({
    description: 'Needed only if the listing has no street address yet',
  }),
  documentPaths: uploads({ min: 1, max: MAX_PROPERTY_DOCS }),
  consent: firstSubmissionInput.shape.consent,
});

export const checkWithAddressInput = checkInput.extend({
  address: line({ missing: 'Enter the street address, as on the document.', min: 10, max: 300 }),
});

export const checkReply = z.object({
  id: uuid,
  listingId: uuid,
  address: z.string(),
  status: z.enum(['pending', 'approved', 'rejected', 'lapsed']),
  reviewerNote: z.string().nullable(),
  submittedAt: timestamp,
  reviewedAt: timestamp.nullable(),
});

export const latestCheckReply = z.object({ latest: checkReply.nullable() });

/** What a moderator sees of a check. `ownerName` is as on their verified ID. */
export const checkCaseReply = checkReply.extend({
  ownerName: z.string(),
  title: z.string(),
  areaName: z.string(),
  documentPaths: z.array(z.string()),
});
