import * as z from 'zod';
import {
  fromText,
  id,
  line,
  oneOf,
  optional,
  paragraph,
  phone,
  timestamp,
  uploads,
  uuid,
} from './fields.js';
import { findPhones, findUpiIds, parseUpiId, phoneOfUpiId } from './identifiers.js';
import { pageOf, pageQuery } from './paging.js';
import { parsePhone } from './phone.js';
import { DAY } from './time.js';

export const MAX_EVIDENCE = 6;
export const REPORT_LIMIT = { max: 5, per: DAY, message: 'You can send 5 fraud reports a day.' };
export const DISPUTE_LIMIT = { max: 3, per: DAY, message: 'You can send 3 disputes a day.' };

export const REPORT_STATUSES = {
  pending: 'Under review',
  confirmed: 'Confirmed',
  dismissed: 'Dismissed',
};
export const DISPUTE_STATUSES = {
  pending: 'Under review',
  kept: 'Entry kept',
  removed: 'Entry removed',
};

export const NO_MATCH =
  'This does not mean that they can be trusted. Fraudsters change numbers often, and a report shows only after review.';
export const NAMESAKES =
  'Many people share a name. Compare the phone number or UPI ID before you judge anyone.';

/** The phones and the UPI ID that a report names. The first is what its entry is filed under. */
export const identifiersOf = ({ phone, upiId }) => [
  ...new Set([phone, upiId && phoneOfUpiId(upiId), upiId].filter(Boolean)),
];

/** What a report still needs before it can be confirmed, in words. Null if nothing. */
export const lackingToConfirm = ({ phone, upiId, evidence }) =>
  [!phone && !upiId && 'a phone number or UPI ID', evidence.length === 0 && 'evidence']
    .filter(Boolean)
    .join(' and ') || null;

// Enough to rule a namesake out, and too little to reach anyone.
export const maskPhone = (number) => `+91 ••••• ••${number.slice(-3)}`;
export const maskUpiId = (upiId) => {
  const [name, handle] = upiId.split('@');
  return `${name.slice(0, Math.min(2, name.length - 1))}••••@${handle}`;
};

/** What a search is for, as `{by, value}`. Null if it is no phone, UPI ID or name. */
export const readSearch = (typed) => {
  const upiId = parseUpiId(typed) ?? findUpiIds(typed)[0];
  if (upiId) return { by: 'upiId', value: upiId };
  const number = parsePhone(typed) ?? findPhones(typed)[0];
  if (number) return { by: 'phone', value: number };
  const isName = !typed.includes('@') && typed.match(/[\p{L}\p{M}]/gu)?.length >= 3;
  return isName ? { by: 'name', value: typed } : null;
};

const NOT_A_UPI_ID = 'Enter a UPI ID, like name@okaxis. An email address is not one.';

const whyUnsearchable = ({ input }) => {
  if (input.includes('@')) return NOT_A_UPI_ID;
  if (/\p{Nd}/u.test(input)) return 'Enter all 10 digits of the mobile number.';
  return 'Enter at least 3 letters of the name.';
};

export const searchInput = z.object({
  q: line({ missing: 'Enter a phone number, UPI ID or name.', max: 200 }).refine(readSearch, {
    error: whyUnsearchable,
  }),
});
export const searchQuery = pageQuery.extend(searchInput.shape);

const evidence = uploads({ max: MAX_EVIDENCE }).default([]);

// A name is shown unmasked, so it must not carry an identifier.
const nameGiven = line({ max: 80 }).refine(
  (name) => !name.includes('@') && findPhones(name).length === 0,
  'Enter only the name here.',
);

export const reportInput = z
  .object({
    phone: optional(phone),
    upiId: optional(fromText(parseUpiId, z.string(NOT_A_UPI_ID))),
    name: optional(nameGiven),
    description: paragraph({ missing: 'Tell us what happened.', max: 4000 }),
    evidence,
  })
  .refine((report) => report.phone || report.upiId || report.name, {
    path: ['phone'],
    error: 'Give their phone number, UPI ID or name.',
  });

export const disputeInput = z.object({
  entryId: id,
  reason: paragraph({ missing: 'Tell us why this entry is wrong.', max: 4000 }),
  evidence,
});

export const checkInput = z.object({
  text: paragraph({ missing: 'Paste the message first.', max: 20_000 }),
});

const named = {
  phone: z.string().nullable(),
  upiId: z.string().nullable(),
  name: z.string().nullable(),
};

export const reportReply = z.object({
  id: uuid,
  reporterId: uuid.nullable(),
  ...named,
  description: z.string(),
  evidence: z.array(z.string()),
  status: oneOf(REPORT_STATUSES),
  publicSummary: z.string().nullable(),
  dismissReason: z.string().nullable(),
  createdAt: timestamp,
  decidedAt: timestamp.nullable(),
});

export const disputeReply = z.object({
  id: uuid,
  entryName: z.string().nullable(),
  isOwnNumber: z.boolean(),
  reason: z.string(),
  evidence: z.array(z.string()),
  status: oneOf(DISPUTE_STATUSES),
  createdAt: timestamp,
  decidedAt: timestamp.nullable(),
});

const entryReply = z.object({
  id: uuid,
  ...named,
  otherNames: z.array(z.string()),
  reportCount: z.int().meta({ description: 'How many different people reported it' }),
  summaries: z.array(z.string()).meta({ description: 'By moderators, newest first' }),
  firstConfirmedAt: timestamp,
  lastConfirmedAt: timestamp,
  disputed: z.boolean(),
  isOwnNumber: z.boolean(),
});

export const searchReply = pageOf(entryReply).extend({
  matchedBy: z.enum(['phone', 'upiId', 'name']),
  warning: z.string().nullable(),
});

export const checkReply = z.object({
  risk: z.enum(['none', 'caution', 'danger']),
  signals: z.array(z.object({ code: z.string(), message: z.string() })),
});
