import { secondsUntilRoom, shifted } from '../../../rules/time.js';
import { tooOften } from './errors.js';
import { sql, values } from './sql.js';

/** Rolling limits that hold across nodes and parallel requests, such as "5 an hour". */
export const createAllowances = ({ db, clock }) => ({
  /**
   * Uses one of each of `limits` (`{max, per, message}`) for `key`, or refuses with a 429.
   * A transaction that fails later has used nothing.
   */
  spend: async (tx, key, limits) => {
    await tx.lock(key);
    const now = clock.now();
    const uses = await tx.rows(sql`select used_at from allowance_uses where key = ${key}`);
    const times = uses.map(({ usedAt }) => Date.parse(usedAt));
    const [longest] = limits
      .map((limit) => ({ ...limit, wait: secondsUntilRoom(times, limit, now.getTime()) }))
      .sort((a, b) => b.wait - a.wait);
    if (longest.wait > 0) throw tooOften(longest.message, longest.wait);

    const expiresAt = shifted(now, Math.max(...limits.map(({ per }) => per)));
    await tx.rows(sql`insert into allowance_uses ${values({ key, usedAt: now, expiresAt })}`);
  },

  sweep: () => db.rows(sql`delete from allowance_uses where expires_at < ${clock.now()}`),
});
