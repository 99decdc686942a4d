import * as z from 'zod';
import { choice, id, oneOf, optional, paragraph, timestamp, uuid } from './fields.js';
import { listingTitle } from './listings.js';
import { pageQuery } from './paging.js';
import { formatPhone } from './phone.js';
import { SECOND } from './time.js';

export const CASE_KINDS = {
  kyc: 'Verification',
  listing: 'Listings',
  item: 'Items',
  content: 'Reported',
  fraud: 'Fraud',
};
const DECISIONS = { approve: 'Approve', reject: 'Reject' };

/** Waiting cases are counted this far, so that counting costs the same however many there are. */
export const MAX_COUNTED_CASES = 500;

/** A claim on a case lapses unless the moderator's open desk renews it within this time. */
export const CLAIM_LIFETIME = 90 * SECOND;

const TITLES = {
  kyc: ({ name }) => name,
  listing: listingTitle,
  fraud: ({ reports: [{ name, phone, upiId }] }) => name ?? (phone ? formatPhone(phone) : upiId),
};

/** A few words to know a case by, from what its topic shows of it. */
export const caseTitle = (kind, details) => TITLES[kind]?.(details) ?? details.title ?? null;

export const whyClosed = ({ status, decidedByName }) =>
  status === 'withdrawn'
    ? 'This case is closed: what it was about has been changed or removed.'
    : `${decidedByName ?? 'Another moderator'} has already decided this case.`;

const kind = optional(choice(CASE_KINDS, 'This is not a kind of case.'));

export const caseQuery = pageQuery.extend({ kind });
export const nextCaseInput = z.object({ kind, afterId: optional(id) });

export const decisionInput = z
  .object({
    decision: choice(DECISIONS, 'Choose approve or reject.'),
    note: optional(paragraph({ max: 1000 })),
    publicSummary: optional(paragraph({ max: 500 })),
  })
  .refine(({ decision, note }) => decision === 'approve' || note, {
    path: ['note'],
    error: 'Give a reason, so that the person knows what to correct.',
  });

export const screeningInput = z.object({ text: paragraph({ max: 10_000 }) });
export const screeningReply = z.object({
  verdict: z.enum(['pass', 'flag']),
  reasons: z.array(z.string().max(300)).max(10),
});

export const caseReply = z.object({
  id: uuid,
  kind: oneOf(CASE_KINDS),
  targetType: z.string(),
  targetId: uuid,
  subjectId: uuid.nullable(),
  reasons: z.array(z.string()),
  status: z.enum(['open', 'approved', 'rejected', 'withdrawn']),
  note: z.string().nullable(),
  openedAt: timestamp,
  decidedAt: timestamp.nullable(),
});

export const queuedCaseReply = caseReply.extend({
  title: z.string().nullable(),
  subjectName: z.string().nullable(),
  flagCount: z.number(),
  isOwn: z.boolean(),
  heldBy: z.string().nullable().meta({ description: 'Another moderator who has it open' }),
});

export const fullCaseReply = queuedCaseReply.extend({
  decidedByName: z.string().nullable(),
  details: z.looseObject({}).nullable().meta({ description: 'What is judged, by target type' }),
  flags: z.array(
    z.object({
      reason: z.string(),
      count: z.number(),
      latest: z.array(z.object({ id: uuid, reporterName: z.string(), words: z.string() })),
    }),
  ),
});

export const caseCountsReply = z.record(
  oneOf(CASE_KINDS),
  z.object({ count: z.number(), oldestAt: timestamp.nullable() }),
);

export const nextCaseReply = z.object({ caseId: uuid.nullable() });
