import * as z from 'zod';
import { auditEntryReply } from './audit.js';
import { oneOf, paragraph, phone, timestamp, uuid } from './fields.js';
import { badgeReply, KYC_STATUSES } from './kyc.js';

export const personQuery = z.object({ phone });

export const suspensionInput = z.object({
  reason: paragraph({ missing: 'Give a reason. The person is told it.', max: 500 }),
});

/** What a moderator sees of a person. */
export const dossierReply = z.object({
  id: uuid,
  name: z.string().nullable(),
  firstName: z.string().nullable(),
  phone: z.string().nullable(),
  city: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isModerator: z.boolean(),
  kycStatus: oneOf(KYC_STATUSES),
  badge: badgeReply.nullable(),
  suspendedAt: timestamp.nullable(),
  suspensionReason: z.string().nullable(),
  createdAt: timestamp,
  caseCounts: z.object({ open: z.number(), approved: z.number(), rejected: z.number() }),
  history: z.array(auditEntryReply).meta({ description: 'The latest decisions and suspensions' }),
});
