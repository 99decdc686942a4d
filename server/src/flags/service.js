import { FLAG_TARGETS, FLAGS_TO_HIDE } from '../../../rules/flags.js';
import { forbidden, found } from '../core/errors.js';
import * as queries from './queries.js';

const REPORTED_BACK = 'They reported a chat, and its other member then reported them.';

/**
 * Reports by users. Each topic hands in, for its target type:
 * - `find(db, id, reporter)`: `{authorId, title, text, photos, link}`, or nothing if the reporter
 *   cannot see it. Without a reporter it is for a moderator, so hidden content is found too.
 * - `lock(tx, id)`, if its own code also changes these cases, so that all take locks in one order
 * - `involved(db, id)`, if it is the business of more people than its author: their ids
 * - `setReported(tx, id, isReported)`, if moderators may see more of it while its case is open
 * - `hide(tx, id)`, if enough flags hide it; `restore(tx, id, note)` for when a moderator keeps it
 * - `takeDown(tx, id, reason)` for when a moderator does not
 */
export const createFlags = ({ clock, moderation, notifications, handedIn }) => ({
  raise: async (tx, reporter, { targetType, targetId, reason }) => {
    const noun = FLAG_TARGETS[targetType];
    const target = handedIn.flaggable[targetType];
    await target.lock?.(tx, targetId);
    const { authorId } = found(await target.find(tx, targetId, reporter), noun);
    if (authorId === reporter.id) throw forbidden('own_content', 'You cannot report yourself.');

    // Joining the case locks its row, so parallel flags are counted one after another.
    const { id: caseId, subjectId } = await moderation.open(tx, {
      kind: 'content',
      targetType,
      targetId,
      subjectId: authorId,
    });
    // A chat's case has one subject, and whoever reports first must not escape by it.
    if (subjectId === reporter.id && authorId) {
      await moderation.open(tx, {
        kind: 'content',
        targetType: 'user',
        targetId: authorId,
        subjectId: authorId,
        reasons: [REPORTED_BACK],
      });
    }
    await target.setReported?.(tx, targetId, true);
    const flag = await queries.insertFlag(tx, {
      caseId,
      targetType,
      targetId,
      reason,
      reporterId: reporter.id,
      createdAt: clock.now(),
    });
    const { count } = await queries.countFreshFlaggers(tx, caseId);
    if (count >= FLAGS_TO_HIDE) await target.hide?.(tx, targetId);
    return flag;
  },

  contentCase: {
    lock: (tx, { targetType, targetId }) => handedIn.flaggable[targetType].lock?.(tx, targetId),

    involved: (db, { targetType, targetId }) =>
      handedIn.flaggable[targetType].involved?.(db, targetId),

    describe: (db, { targetType, targetId }) => handedIn.flaggable[targetType].find(db, targetId),

    decide: async (tx, { targetType, targetId, subjectId }, { approved, note }) => {
      const target = handedIn.flaggable[targetType];
      await target.setReported?.(tx, targetId, false);
      if (approved) return target.restore?.(tx, targetId, note);

      await target.takeDown?.(tx, targetId, note);
      // A warning has no link: naming the chat would name the one who reported it.
      const notice = target.takeDown
        ? {
            title: `Your ${FLAG_TARGETS[targetType]} was taken down`,
            link: (await target.find(tx, targetId))?.link,
          }
        : { title: 'A warning from our moderators' };
      if (subjectId) await notifications.send(tx, subjectId, { ...notice, body: note });
    },
  },
});
