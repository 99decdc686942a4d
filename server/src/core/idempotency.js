import { DAY, shifted } from '../../../rules/time.js';
import { sql, values } from './sql.js';

const KEY_LIFETIME = 7 * DAY;

export const createIdempotency = ({ db, clock }) => ({
  /**
   * Runs `create(tx, prepared)`, unless this key has created something already: then gives that.
   * Whatever waits on the outside world goes in `prepare()`, which holds no database connection.
   */
  once: async ({ userId, path, key }, create, prepare) => {
    const isThisKey = sql`(user_id, path, key) = (${userId}, ${path}, ${key})`;
    if (key && prepare) {
      const earlier = await db.row(sql`select reply from idempotency_keys where ${isThisKey}`);
      if (earlier) return earlier.reply;
    }
    const prepared = await prepare?.();

    return db.transaction(async (tx) => {
      if (!key) return create(tx, prepared);
      // A parallel repeat waits on this row until the first has committed or failed.
      const { reply } = await tx.row(sql`
        insert into idempotency_keys ${values({ userId, path, key, createdAt: clock.now() })}
        on conflict (user_id, path, key) do update set key = excluded.key
        returning reply`);
      if (reply) return reply;

      const record = await create(tx, prepared);
      await tx.rows(sql`
        update idempotency_keys set reply = ${JSON.stringify(record)} where ${isThisKey}`);
      return record;
    });
  },

  sweep: () =>
    db.rows(sql`
      delete from idempotency_keys where created_at < ${shifted(clock.now(), -KEY_LIFETIME)}`),
});
