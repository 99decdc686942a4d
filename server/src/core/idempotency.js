import { DAY, shifted } from '../../../rules/time.js';
import { sql, values } from './sql.js';

const KEY_LIFETIME = 7 * DAY;

export const createIdempotency = ({ db, clock }) => ({
  /** Runs `create(tx)`, unless this key has created something already: then gives that. */
  once: ({ userId, path, key }, create) =>
    db.transaction(async (tx) => {
      if (!key) return create(tx);
      // A parallel repeat waits on this row until the first has committed or failed.
      const { reply } = await tx.row(sql`
        insert into idempotency_keys ${values({ userId, path, key, createdAt: clock.now() })}
        on conflict (user_id, path, key) do update set key = excluded.key
        returning reply`);
      if (reply) return reply;

      const record = await create(tx);
      await tx.rows(sql`
        update idempotency_keys set reply = ${JSON.stringify(record)}
        where (user_id, path, key) = (${userId}, ${path}, ${key})`);
      return record;
    }),

  sweep: () =>
    db.rows(sql`
      delete from idempotency_keys where created_at < ${shifted(clock.now(), -KEY_LIFETIME)}`),
});
