import * as z from 'zod';
import { oneOf, optional, timestamp, upload, uploads, uuid } from './fields.js';
import { personName } from './names.js';

export const KYC_STATUSES = {
  none: 'Not verified',
  pending: 'Under review',
  approved: 'Verified',
  rejected: 'Not approved',
};

export const BADGES = { id: 'ID verified', landlord: 'Verified landlord' };

export const MAX_PROPERTY_DOCS = 5;

/** Whether a person's badge (or null) is enough for the level that a kind of post asks for. */
export const badgeCovers = (badge, level) => badge?.level === 'landlord' || badge?.level === level;

const identity = {
  idImagePath: upload('Add a photo of your ID.'),
  selfiePath: upload('Add a selfie.'),
};

export const firstSubmissionInput = z.object({
  ...identity,
  name: personName.optional(),
  propertyDocPaths: uploads({ max: MAX_PROPERTY_DOCS }).default([]),
  consent: z.literal(true, 'We need your consent to check these documents.'),
});

/** Someone already verified may send property documents alone. */
export const submissionInput = firstSubmissionInput.extend({
  idImagePath: optional(identity.idImagePath),
  selfiePath: optional(identity.selfiePath),
});

export const withPropertyDoc = (input) =>
  input.refine(({ propertyDocPaths }) => propertyDocPaths?.length > 0, {
    path: ['propertyDocPaths'],
    error: 'Add a sale deed, utility bill or authorisation letter.',
    when: () => true,
  });

export const badgeReply = z.object({ level: oneOf(BADGES), verifiedOn: z.string() });

export const submissionReply = z.object({
  id: uuid,
  userId: uuid,
  name: z.string(),
  status: oneOf(KYC_STATUSES).exclude(['none']),
  idImagePath: z.string(),
  selfiePath: z.string(),
  propertyDocPaths: z.array(z.string()),
  reviewerNote: z.string().nullable(),
  submittedAt: timestamp,
  reviewedAt: timestamp.nullable(),
});

export const kycReply = z.object({
  status: oneOf(KYC_STATUSES),
  rejectReason: z.string().nullable(),
  badge: badgeReply.nullable(),
  latest: submissionReply.nullable(),
});
