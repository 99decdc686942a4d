import { links } from '../../../rules/links.js';
import { IN_REVIEW } from '../../../rules/publishing.js';
import { RECENT_CONTACT } from '../../../rules/shield.js';
import { shifted } from '../../../rules/time.js';
import { addJob } from '../core/jobs.js';
import * as queries from './queries.js';

const TABLES = { listing: 'listings', item: 'items' };
const CHANGED = 'register:changed';
const CONFIRMED = 'A fraud report on this account’s phone number was confirmed.';
const CLEARED = 'This account’s phone number was in the fraud register, and has been cleared.';

/** What follows for an account, and those who chatted with it, as its number enters or leaves. */
export const createFollowUp = (parts) => {
  const { db, clock, live, accounts, moderation, notifications } = parts;
  live.on(CHANGED, () => live.io.local.emit(CHANGED));

  const sendToReview = async (tx, userId) => {
    const hold = { userId, reason: CONFIRMED, now: clock.now() };
    const open = (target) =>
      moderation.open(tx, { ...target, subjectId: userId, reasons: [CONFIRMED] });

    for (const [kind, table] of Object.entries(TABLES)) {
      const held = await queries.holdRecordsOf(tx, table, hold);
      for (const { id } of held.filter(({ status }) => status === IN_REVIEW)) {
        await open({ kind, targetId: id });
      }
    }
    await open({ kind: 'content', targetType: 'user', targetId: userId });
  };

  const warn = async (tx, aboutUserId, name) => {
    const since = shifted(clock.now(), -RECENT_CONTACT);
    for (const { userId, threadId } of await queries.insertNotices(tx, aboutUserId, since)) {
      await notifications.send(tx, userId, {
        title: `Do not pay ${name}`,
        body: `You chatted with ${name}, whose number is now in the fraud register. If you have paid, call 1930 and your bank at once.`,
        urgency: 'high',
        link: links.thread(threadId),
        aboutUserId,
      });
    }
  };

  const retract = async (tx, aboutUserId, name) => {
    for (const { userId } of await queries.deleteNotices(tx, aboutUserId)) {
      await notifications.send(tx, userId, {
        title: `Our warning about ${name} is withdrawn`,
        body: 'A moderator took a second look, and removed their number from the fraud register.',
        quiet: true,
        aboutUserId,
      });
    }
  };

  return {
    onRegisterChange: async (tx, { userIds, isConfirmed }) => {
      for (const userId of userIds) {
        // As the owner's own actions do, so that none of them slips past the hold.
        await accounts.lock(tx, userId);
        if (isConfirmed) await sendToReview(tx, userId);
        else if (!(await queries.findStanding(tx, userId))?.isInRegister) {
          await queries.replaceOpenReason(tx, userId, CONFIRMED, CLEARED);
        }
        await addJob(tx, 'tellContacts', { userId });
      }
      tx.afterCommit(() => live.toNodes(CHANGED));
    },

    holdNewVersion: (tx, { noun, record }) =>
      queries.holdIfOwnerInRegister(tx, TABLES[noun], record.id, CONFIRMED),

    // It goes by the register as it is when the job runs, so jobs may repeat or change places.
    tellContacts: ({ userId }) =>
      db.transaction(async (tx) => {
        await accounts.lock(tx, userId);
        const person = await queries.findStanding(tx, userId);
        if (person) await (person.isInRegister ? warn : retract)(tx, userId, person.firstName);
      }),
  };
};
