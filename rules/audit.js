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
