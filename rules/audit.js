import * as z from 'zod';
import { choice, id, optional, timestamp, uuid } from './fields.js';
import { pageQuery } from './paging.js';

export const AUDIT_ACTIONS = {
  approve: 'Approvals',
  reject: 'Rejections',
  view_document: 'Document views',
  suspend: 'Suspensions',
  restore: 'Restorations',
};

const DEEDS = {
  view_document: 'Document viewed',
  suspend: 'Suspended',
  restore: 'Restored',
  create_ad: 'Ad added',
  edit_ad: 'Ad changed',
  delete_ad: 'Ad deleted',
};

const DECIDED = {
  kyc: { approve: 'Verification approved', reject: 'Verification rejected' },
  property_check: { approve: 'Property verified', reject: 'Property document rejected' },
  listing: { approve: 'Listing approved', reject: 'Listing rejected' },
  item: { approve: 'Item approved', reject: 'Item rejected' },
  post: { approve: 'Post kept', reject: 'Post taken down' },
  comment: { approve: 'Comment kept', reject: 'Comment taken down' },
  safety_report: { approve: 'Safety report kept', reject: 'Safety report taken down' },
  thread: { approve: 'No action on a chat', reject: 'Warned over a chat' },
  user: { approve: 'No action on a report', reject: 'Warned' },
  fraud_report: { approve: 'Their fraud report confirmed', reject: 'Their fraud report dismissed' },
  fraud_dispute: { approve: 'Disputed entry kept', reject: 'Disputed entry removed' },
};

/** An entry in words, as told of its subject. */
export const describeDeed = ({ action, targetType }) =>
  DEEDS[action] ?? DECIDED[targetType]?.[action] ?? 'Other change';

export const auditQuery = pageQuery.extend({
  action: optional(choice(AUDIT_ACTIONS, 'This is not a logged action.')),
  subjectId: optional(id),
});

export const auditEntryReply = z.object({
  id: uuid,
  action: z.string(),
  actorId: uuid.nullable(),
  actorName: z.string().nullable(),
  targetType: z.string(),
  targetId: uuid,
  subjectId: uuid.nullable(),
  subjectName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: timestamp,
});
