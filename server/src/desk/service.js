import { conflict, forbidden, found } from '../core/errors.js';
import { wholePage } from '../core/paging.js';
import { tellTopics } from '../core/topics.js';
import * as queries from './queries.js';

const STANDING_CHANGES = {
  suspend: {
    isSuspended: true,
    title: 'Your account is suspended',
    needless: ['already_suspended', 'This person is already suspended.'],
  },
  restore: {
    isSuspended: false,
    title: 'Your account is restored',
    needless: ['not_suspended', 'This person is not suspended.'],
  },
};

/** What moderators know of people and do to them. Cases belong to `moderation`. */
export const createDesk = ({ db, clock, accounts, sessions, notifications, audit, handedIn }) => {
  const dossier = async (id) => {
    const [user, caseCounts, history] = await Promise.all([
      accounts.find(db, id),
      queries.countCasesOf(db, id),
      audit.historyOf(id),
    ]);
    return { ...found(user, 'person'), caseCounts, history };
  };

  const changeStanding =
    (action) =>
    async (moderator, userId, { reason }) => {
      const { isSuspended, title, needless } = STANDING_CHANGES[action];
      if (userId === moderator.id) throw forbidden('own_account', `You cannot ${action} yourself.`);

      await db.transaction(async (tx) => {
        const user = found(await accounts.lock(tx, userId), 'person');
        if (Boolean(user.suspendedAt) === isSuspended) throw conflict(...needless);

        await accounts.update(tx, userId, {
          suspendedAt: isSuspended ? clock.now() : null,
          suspensionReason: isSuspended ? reason : null,
        });
        await tellTopics(handedIn.onSuspend, tx, { userId, isSuspended });
        await audit.record(tx, {
          actorId: moderator.id,
          action,
          targetType: 'user',
          targetId: userId,
          subjectId: userId,
          note: reason,
        });
        await notifications.send(tx, userId, { title, body: reason });
        sessions.announceChange(tx, { userId, disconnect: isSuspended });
      });
      return dossier(userId);
    };

  return {
    dossier,
    suspend: changeStanding('suspend'),
    restore: changeStanding('restore'),

    search: async ({ phone }) => {
      const ids = await accounts.idsWithPhones(db, [phone]);
      return wholePage(await Promise.all(ids.map(dossier)));
    },
  };
};
