import * as z from 'zod';
import { personReply } from './accounts.js';
import {
  choice,
  id,
  oneOf,
  optional,
  paragraph,
  timestamp,
  upload,
  uuid,
  wholeNumber,
} from './fields.js';
import { checkReply } from './fraud.js';
import { findPhones, findUpiIds } from './identifiers.js';
import { pageQuery } from './paging.js';
import { GUARDED_PREVIEWS } from './shield.js';
import { cleanLine } from './text.js';
import { MINUTE, SECOND } from './time.js';

const MAX_MESSAGE_LENGTH = 4000;
export const DELETED_USER = 'Deleted user';
/** After a push, a thread that stays unread is quiet for this long. */
export const ALERT_GAP = 5 * MINUTE;
/** How long someone whose app is connected has to read a message before it is pushed anyway. */
export const TIME_TO_READ = 45 * SECOND;
const PREVIEW_LENGTH = 120;

export const CONTEXT_TYPES = { listing: 'listing', flatmate: 'listing', item: 'item' };

/** Each reason why a thread takes no more messages, as one of its members is told it. */
export const CLOSED_REASONS = {
  deleted: 'This person has deleted their account.',
  blocked_by_me: 'You have blocked this person. Unblock them to send messages.',
  blocked: 'You can no longer send messages to this person.',
  suspended: 'Our moderators have suspended this account. Do not send them money.',
};

/** What has become of the listing or item that a thread is about. */
export const AVAILABILITY = {
  available: 'Available',
  paused: 'Paused',
  sold: 'Sold',
  unavailable: 'Not available',
  deleted: 'Deleted',
};

export const availabilityOf = (record) => {
  if (!record || record.deletedAt) return 'deleted';
  if (record.isShown) return 'available';
  return record.status in AVAILABILITY ? record.status : 'unavailable';
};

export const contextTitle = ({ context, contextType }) =>
  context.title ?? `Deleted ${CONTEXT_TYPES[contextType]}`;

export const otherName = ({ other }) => other?.firstName ?? DELETED_USER;

/** One short line that stands for a message in a list or a push. */
export const previewOf = ({ text, verdict }) => {
  if (verdict) return GUARDED_PREVIEWS[verdict.risk];
  const characters = [...cleanLine(text ?? 'Photo')];
  const ending = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ending;
};

const WARNINGS = {
  upi: {
    title: 'This message has a UPI ID',
    message: 'Never pay a token or deposit before you have met and seen what you are paying for.',
  },
  phone: {
    title: 'This message has a phone number',
    message: 'Fraudsters like to move to calls or WhatsApp. Keep what you agree in this chat.',
  },
};

/** The `{title, message}` that both members are shown beside a text, or null. */
export const warningFor = (text) => {
  if (findUpiIds(text).length > 0) return WARNINGS.upi;
  return findPhones(text).length > 0 ? WARNINGS.phone : null;
};

export const threadInput = z.object({
  contextType: choice(CONTEXT_TYPES, 'A chat is about a listing, a flatmate listing or an item.'),
  contextId: id,
});

export const threadQuery = pageQuery.extend({
  withMessages: optional(z.stringbool('Give true or false.')),
});

const seq = wholeNumber({ label: 'message number', min: 0, max: 2 ** 31 - 1 });
export const historyQuery = pageQuery.extend({ afterSeq: optional(seq) });
export const readMarkInput = z.object({ seq });

export const messageText = optional(paragraph({ max: MAX_MESSAGE_LENGTH }));

export const messageInput = z
  .object({ threadId: id, clientId: id, text: messageText, imageUrl: optional(upload()) })
  .refine(({ text, imageUrl }) => text || imageUrl, {
    path: ['text'],
    error: 'Write a message or add a photo.',
  });

export const messageReply = z.object({
  id: uuid,
  threadId: uuid,
  seq: z.number().meta({ description: 'Counts from 1 in each thread, with no gaps' }),
  senderId: uuid.nullable(),
  senderName: z.string(),
  clientId: uuid,
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  sentAt: timestamp,
  verdict: checkReply.optional().meta({ description: 'A scam warning, for the recipient alone' }),
});

export const threadReply = z.object({
  id: uuid,
  contextType: oneOf(CONTEXT_TYPES),
  contextId: uuid,
  context: z.object({
    availability: oneOf(AVAILABILITY),
    title: z.string().nullable(),
    price: z.number().nullable(),
    photo: z.string().nullable(),
  }),
  memberIds: z.array(uuid.nullable()).meta({ description: 'The owner, then the one who asked' }),
  other: personReply.nullable(),
  isOtherInRegister: z.boolean(),
  closedReason: oneOf(CLOSED_REASONS).nullable(),
  unreadCount: z.number(),
  readSeq: z.number(),
  otherReadSeq: z.number(),
  lastMessage: messageReply.nullable(),
  lastMessageAt: timestamp,
  createdAt: timestamp,
});

export const unreadReply = z.object({ total: z.number() });
