import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { notYetIn } from './transcript.js';

export const formatClock = (iso) => format(iso, 'h:mm aaa');

/** "Today", "Yesterday", a weekday within the week, and then the date. */
export const formatDay = (iso, now = new Date()) => {
  const daysAgo = differenceInCalendarDays(now, iso);
  if (daysAgo < 2) return daysAgo === 1 ? 'Yesterday' : 'Today';
  return format(iso, daysAgo < 7 ? 'EEEE' : 'd MMM yyyy');
};

/**
 * What a thread draws: stored messages, then those still in the outbox. My own have a `status` of
 * `queued`, `failed`, `sent` or `read`, and keep their `key` as they pass from one to the next.
 */
export const chatRows = ({ thread, messages, entries, userId }) => {
  const stored = messages.map((message) => {
    if (message.senderId !== userId) {
      // A deleted person's photos are gone, whatever this device remembers.
      return { ...message, key: message.id, imageUrl: thread.other && message.imageUrl };
    }
    const status = message.seq > thread.otherReadSeq ? 'sent' : 'read';
    return { ...message, key: message.clientId, isMine: true, status };
  });

  const waiting = entries.filter(({ threadId }) => threadId === thread.id);
  const unsent = notYetIn(messages, waiting, userId).map((entry) => ({
    entry,
    key: entry.clientId,
    isMine: true,
    status: entry.failure ? 'failed' : 'queued',
    text: entry.text,
    imageUrl: entry.localUri,
    sentAt: entry.queuedAt,
  }));

  let latestDay;
  return [...stored, ...unsent].map((row, index, rows) => {
    const startsDay = !latestDay || differenceInCalendarDays(row.sentAt, latestDay) > 0;
    if (startsDay) latestDay = row.sentAt;
    return { ...row, startsDay, startsTurn: !startsDay && rows[index - 1].isMine !== row.isMine };
  });
};

/** The row that stands for a thread in the list of chats. */
export const latestRow = (state) =>
  chatRows({ ...state, messages: [state.thread.lastMessage] }).at(-1);
