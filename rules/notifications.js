import * as z from 'zod';
import { timestamp, uuid } from './fields.js';

export const notificationReply = z.object({
  id: uuid,
  title: z.string(),
  body: z.string(),
  urgency: z.string(),
  link: z.string().nullable().meta({ description: 'The path in the app that shows its subject' }),
  readAt: timestamp.nullable(),
  createdAt: timestamp,
});
