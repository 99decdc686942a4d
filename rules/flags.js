import * as z from 'zod';
import { choice, id, oneOf, optional, paragraph, timestamp, uuid } from './fields.js';

export const FLAG_TARGETS = {
  post: 'post',
  comment: 'comment',
  safety_report: 'safety report',
  listing: 'listing',
  item: 'item',
  thread: 'chat',
  user: 'person',
};

/** This many different people hide a post, comment or safety report until it is reviewed. */
export const FLAGS_TO_HIDE = 3;

export const VISIBILITIES = { visible: 'Visible', hidden: 'Hidden' };

export const flagInput = z.object({
  targetType: choice(FLAG_TARGETS, 'This cannot be reported.'),
  targetId: id,
  reason: paragraph({ missing: 'Tell us what is wrong.', max: 1000 }),
});

/** The app's form, which joins a ready-made reason and any details into one `reason`. */
export const reportFormInput = flagInput
  .pick({ reason: true })
  .extend({ details: optional(paragraph({ max: 900 })) });

export const flagReply = z.object({
  id: uuid,
  targetType: oneOf(FLAG_TARGETS),
  targetId: uuid,
  reporterId: uuid,
  reason: z.string(),
  createdAt: timestamp,
});
