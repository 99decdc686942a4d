import { notificationReply } from '../../../rules/notifications.js';
import { addJob } from '../core/jobs.js';
import * as queries from './queries.js';

export const createNotifications = ({ db, clock, live, push }) => ({
  /**
   * Tells a user something, if and when `tx` commits: an inbox row, a live event and, unless it is
   * `quiet`, a push that is retried until it is taken. `link` is the app's path for the subject.
   * Give `aboutUserId` when the text names or quotes another person.
   */
  send: async (tx, userId, { quiet = false, urgency = 'low', ...content }) => {
    const row = await queries.insertNotification(tx, {
      ...content,
      userId,
      urgency,
      createdAt: clock.now(),
    });
    const isUrgent = urgency === 'emergency';
    if (!quiet) await addJob(tx, 'pushNotification', { id: row.id }, { isUrgent });
    tx.afterCommit(() => live.toUser(userId, 'notification:new', notificationReply.parse(row)));
  },

  push: async ({ id }) => {
    const notification = await queries.findNotification(db, id);
    if (!notification) return;
    const { userId, title, body, urgency, link, tokens } = notification;
    await push.notify(userId, { title, body, urgency, link, tokens });
  },

  inbox: (user, paging) => queries.pageOfInbox(db, user.id, paging),

  countUnread: (user) => queries.countUnread(db, user.id),

  /** Marks the one with `id`, or all that had come by the time `upTo`. Gives the count left. */
  markRead: async (user, which) => {
    await queries.markRead(db, user.id, which, clock.now());
    return queries.countUnread(db, user.id);
  },

  /** Marks those about `{aboutUserId, link}`, whose subject the user has now seen for themselves. */
  markSeen: (tx, user, subject) => queries.markRead(tx, user.id, subject, clock.now()),
});
