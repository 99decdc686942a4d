import { newProfileInput } from '../../../rules/accounts.js';
import { firstNameOf } from '../../../rules/names.js';
import { conflict, signedOut, suspended, validated } from '../core/errors.js';
import { keyedHash } from '../core/secrets.js';
import { tellTopics } from '../core/topics.js';
import { createCodes } from './codes.js';
import * as queries from './queries.js';

const NAME_IS_FIXED = {
  pending: 'Your name is being checked against your ID, so it cannot change just now.',
  approved: 'Your name is verified. To change it, send your ID again from Verification.',
};

export const createAccounts = (parts) => {
  const { db, clock, push, log, settings, sessions, media, handedIn } = parts;
  const codes = createCodes(parts);

  const update = (tx, userId, changes) =>
    queries.updateUser(tx, userId, {
      ...changes,
      firstName: changes.name && firstNameOf(changes.name),
    });

  // A push gateway that is down must not keep anyone from signing in.
  const registerDevice = (userId) =>
    push.registerDevice(userId).catch((err) => log.warn({ err }, 'device not registered'));

  const join = (phone) =>
    db.transaction(async (tx) => {
      const user = await queries.findOrCreateUser(tx, phone, clock.now());
      if (!user.termsAcceptedAt) await tellTopics(handedIn.onJoin, tx, user);
      return user;
    });

  // The account may have been deleted on another device since this request began.
  const lockUndeleted = async (tx, id) => {
    const user = await queries.lockUser(tx, id);
    if (user.deletedAt) throw signedOut();
    return user;
  };

  return {
    sendCode: codes.send,
    sweepCodes: codes.sweep,
    update,
    find: queries.findUser,
    idsWithPhones: queries.listIdsWithPhones,
    lock: queries.lockUser,
    lockUndeleted,

    /**
     * Begins a change that a person makes. Their changes then take turns, as a quota needs, and none
     * that was on its way slips in after a suspension or a deletion.
     */
    lockActive: async (tx, id) => {
      const user = await lockUndeleted(tx, id);
      if (user.suspendedAt) throw suspended();
      return user;
    },

    /** Blanks the profile and frees the number. The row stays until it is removed. */
    close: queries.closeUser,
    remove: queries.deleteUser,
    deletedBefore: queries.listDeletedBefore,

    /** All that a user's rows are found by, whether or not the account is closed. */
    identityOf: ({ id, deletedAt, ...user }) => {
      const phone = user.phone ?? user.formerPhone;
      return { id, phone, phoneHash: keyedHash(settings.secret, phone), deletedAt };
    },

    profile: (user) => queries.findProfile(db, user.id),

    signIn: async ({ phone, code }) => {
      await codes.redeem(phone, code);
      const { id } = await join(phone);
      const pushToken = await registerDevice(id);
      const tokens = await db.transaction(async (tx) => {
        await lockUndeleted(tx, id);
        return sessions.begin(tx, id, pushToken);
      });
      return { ...tokens, user: await queries.findProfile(db, id) };
    },

    editProfile: ({ id }, { acceptedTerms, ...changes }) =>
      db.transaction(async (tx) => {
        const user = await lockUndeleted(tx, id);
        const fixed = changes.name && changes.name !== user.name && NAME_IS_FIXED[user.kycStatus];
        if (fixed) throw conflict('name_verified', fixed, { name: fixed });

        if (!user.termsAcceptedAt) {
          validated(newProfileInput, { ...changes, acceptedTerms });
          sessions.announceChange(tx, { userId: id });
        }
        if (changes.avatarUrl !== undefined) {
          const fields = { avatarUrl: changes.avatarUrl };
          await media.attach(tx, { recordId: id, ownerId: id, fields, audience: 'public' });
        }
        await update(tx, id, { ...changes, termsAcceptedAt: user.termsAcceptedAt ?? clock.now() });
        return queries.findProfile(tx, id);
      }),

    findReported: async (tx, id) => {
      const user = await queries.findUser(tx, id);
      const photos = user?.avatarUrl ? [user.avatarUrl] : [];
      return user?.name && { authorId: id, title: user.name, text: user.city, photos };
    },
  };
};
