import * as z from 'zod';
import { meReply } from './accounts.js';
import { timestamp } from './fields.js';
import { DAY, HOUR } from './time.js';

/** What people are promised. The purge comes sooner, which leaves time for it to be retried. */
export const ERASED_WITHIN_DAYS = 30;
/** Lets requests and jobs in flight finish, and the hourly limit on sign-in codes run out. */
export const PURGE_DELAY = HOUR;
/** How long an open report holds the purge back, so that a moderator can still see its evidence. */
export const EVIDENCE_HOLD = 21 * DAY;

export const EXPORT_LIMIT = {
  max: 20,
  per: HOUR,
  message: 'You have downloaded your data many times.',
};

/** Beside the profile, each topic adds lists of records, whose fields its own query names. */
export const exportReply = z
  .object({
    exportedAt: timestamp,
    profile: meReply.extend({ termsAcceptedAt: timestamp.nullable() }),
  })
  .catchall(z.array(z.record(z.string(), z.unknown())));

export const grievanceContactReply = z.object({ contact: z.string().nullable() });
