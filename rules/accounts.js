import * as z from 'zod';
import { fromText, line, oneOf, optional, phone, timestamp, upload, uuid } from './fields.js';
import { habitsInput, habitsReply } from './habits.js';
import { badgeReply, KYC_STATUSES } from './kyc.js';
import { personName } from './names.js';
import { asciiDigits, cleanText } from './text.js';
import { DAY, HOUR, MINUTE, SECOND } from './time.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 5 * MINUTE;
export const CODE_TRIES = 5;
export const CODE_RESEND_GAP = 30 * SECOND;
export const CODE_LIMITS = [
  { max: 1, per: CODE_RESEND_GAP, message: 'We have just sent a code to this number.' },
  { max: 5, per: HOUR, message: 'Too many codes were sent to this number.' },
];
export const ACCESS_LIFETIME = 15 * MINUTE;
export const REFRESH_LIFETIME = 90 * DAY;

const NOT_A_CODE = `Enter the ${CODE_LENGTH}-digit code.`;
const code = fromText(
  (text) => asciiDigits(cleanText(text)).replace(/[\s-]/g, ''),
  z.string(NOT_A_CODE).regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE),
);

export const codeRequestInput = z.object({ phone });
export const codeInput = z.object({ phone, code });
export const refreshInput = z.object({ refreshToken: z.string().max(200) });

export const newProfileInput = z.object({
  name: personName,
  city: line({ missing: 'Choose your city.', max: 80 }),
  avatarUrl: optional(upload()),
  habits: habitsInput.optional(),
  acceptedTerms: z.literal(true, 'Confirm that you are 18 or over and accept the rules.'),
});
export const profileChanges = newProfileInput.partial();

/** All that one user ever learns of another. */
export const personReply = z.object({
  id: uuid,
  firstName: z.string(),
  avatarUrl: z.string().nullable(),
  badge: badgeReply.nullable(),
  joinedMonth: z.string(),
});

export const meReply = z.object({
  id: uuid,
  phone: z.string(),
  name: z.string().nullable(),
  firstName: z.string().nullable(),
  city: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  habits: habitsReply,
  acceptedTerms: z.boolean(),
  isModerator: z.boolean(),
  isSuspended: z.boolean(),
  suspensionReason: z.string().nullable(),
  kycStatus: oneOf(KYC_STATUSES),
  kycRejectReason: z.string().nullable(),
  badge: badgeReply.nullable(),
  pushTokens: z.array(z.string()),
  blocked: z.array(uuid),
  createdAt: timestamp,
});

export const tokensReply = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const signInReply = tokensReply.extend({ user: meReply });
export const codeSentReply = z.object({ phone: z.string(), resendAfterSeconds: z.number() });
