import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '../server/src/core/sql.js';

/** Resolves once no job is running or due. A failed job that waits for its retry is neither. */
export const jobsSettled = async (db) => {
  const busy = sql`select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts limit 1`;
  while (await db.row(busy)) await sleep(15);
};
