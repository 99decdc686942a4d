import { EVIDENCE_HOLD, EXPORT_LIMIT, PURGE_DELAY } from '../../../rules/privacy.js';
import { shifted } from '../../../rules/time.js';

/**
 * Deleting and exporting a person. Each topic hands in, under `personal`, whichever it needs of:
 * - `export(tx, person)`: lists of their records, by name
 * - `hide(tx, person)`: what happens the moment that they delete their account
 * - `records(person)`: a query for the `id` of each record that goes with them
 * - `erase(tx, person)`: what foreign keys will not do. Here `person` has all those `recordIds`
 * - `rejoin(tx, person)`: what a new account takes over from an earlier one with its number
 * A `person` is `{id, phone, phoneHash, deletedAt}`.
 */
export const createPrivacy = (parts) => {
  const { db, clock, allowances, accounts, media, moderation, handedIn } = parts;

  // Last built first: a topic lets go before those that it stands on, and locks in its usual order.
  const stepsOf = (name) =>
    Object.values(handedIn.personal)
      .flatMap((topic) => topic[name] ?? [])
      .reverse();

  const run = async (name, tx, person) => {
    const results = [];
    for (const step of stepsOf(name)) results.push(await step(tx, person));
    return results;
  };

  const isEvidence = async (tx, person) =>
    shifted(person.deletedAt, EVIDENCE_HOLD) > clock.now() && moderation.isReported(tx, person);

  const erase = async (tx, id) => {
    const user = await accounts.lock(tx, id);
    if (!user) return;
    const person = accounts.identityOf(user);
    if (await isEvidence(tx, person)) return;

    const records = [{ id }];
    for (const query of stepsOf('records')) records.push(await tx.rows(query(person)));
    await run('erase', tx, { ...person, recordIds: records.flat().map((record) => record.id) });
    await accounts.remove(tx, id);
  };

  return {
    exportData: ({ id }) =>
      db.transaction(async (tx) => {
        await allowances.spend(tx, `export:${id}`, [EXPORT_LIMIT]);
        const user = await accounts.lockUndeleted(tx, id);
        const exported = await run('export', tx, accounts.identityOf(user));
        return Object.assign({ exportedAt: clock.now().toISOString() }, ...exported.reverse());
      }),

    deleteAccount: ({ id }) =>
      db.transaction(async (tx) => {
        const user = await accounts.lock(tx, id);
        if (user.deletedAt) return;
        const person = accounts.identityOf({ ...user, deletedAt: clock.now() });
        await run('hide', tx, person);
        await accounts.close(tx, person);
      }),

    rejoin: (tx, user) => run('rejoin', tx, accounts.identityOf(user)),

    /** Whoever cannot be erased now is tried again, and holds up nobody else. */
    purge: async () => {
      const failures = [];
      for (const { id } of await accounts.deletedBefore(db, shifted(clock.now(), -PURGE_DELAY))) {
        await db.transaction((tx) => erase(tx, id)).catch((error) => failures.push(error));
      }
      await media.sweep();
      if (failures.length > 0) throw failures[0];
    },
  };
};
