import * as z from 'zod';
import { choice, oneOf, optional, paragraph, timestamp, uuid } from './fields.js';
import { pageQuery } from './paging.js';

export const CASE_KINDS = {
  kyc: 'Verification',
  listing: 'Listings',
  item: 'Items',
  content: 'Reported',
  fraud: 'Fraud',
};
export const DECISIONS = { approve: 'Approve', reject: 'Reject' };

export const caseQuery = pageQuery.extend({
  kind: optional(choice(CASE_KINDS, 'This is not a kind of case.')),
});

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
