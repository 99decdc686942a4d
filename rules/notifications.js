import * as z from 'zod';
import { instant, timestamp, uuid } from './fields.js';

export const notificationReply = z.object({
  id: uuid,
  title: z.string(),
  body: z.string(),
  urgency: z.string(),
  link: z.string().nullable().meta({ description: 'The path in the app that shows its subject' }),
  readAt: timestamp.nullable(),
  createdAt: timestamp,
});

/** Counting stops here, and a badge shows "99+". */
export const MAX_UNREAD_COUNT = 100;

export const unreadReply = z.object({
  count: z.number().meta({ description: `At most ${MAX_UNREAD_COUNT}` }),
});

export const markReadInput = z.object({
  upTo: instant.optional(),
});
