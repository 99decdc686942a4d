import { conflict } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { findProfile } from './queries.js';

// The moderator's own words may name the person, so they go with the account.
const STILL_SUSPENDED = 'An earlier account with this number was suspended, and that still stands.';

const keepSuspension = (tx, { id, phoneHash }) =>
  tx.rows(sql`
    insert into suspended_numbers (phone_hash, suspended_at)
    select ${phoneHash}, suspended_at from users where id = ${id} and suspended_at is not null
    on conflict do nothing`);

export const personalAccount = {
  export: async (tx, { id }) => ({ profile: await findProfile(tx, id) }),

  hide: keepSuspension,

  rejoin: (tx, { id, phoneHash }) =>
    tx.rows(sql`
      with kept as (delete from suspended_numbers where phone_hash = ${phoneHash} returning *)
      update users set suspended_at = kept.suspended_at, suspension_reason = ${STILL_SUSPENDED}
      from kept where id = ${id}`),
};

/** A deleted account can still be suspended. Restoring it would bring its posts back into sight. */
export const followDeletedStanding =
  (accounts) =>
  async (tx, { userId, isSuspended }) => {
    const user = await accounts.find(tx, userId);
    if (!user.deletedAt) return;
    if (!isSuspended) {
      throw conflict(
        'account_deleted',
        'This account is deleted. Restore them if they join again.',
      );
    }
    await keepSuspension(tx, accounts.identityOf(user));
  };
