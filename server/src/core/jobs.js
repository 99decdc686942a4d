import { sql } from './sql.js';

export const URGENT = -1;
export const URGENT_RETRY_SECONDS = 10;
// About four days, as the usual 25 attempts last at their growing intervals.
const URGENT_ATTEMPTS = 30_000;
const USUAL_ATTEMPTS = 25;

/**
 * Queues a task. Given a transaction, the job commits or vanishes with its cause. It runs at least
 * once, so running it twice must do no harm. An urgent one goes first and is retried often.
 */
export const addJob = (tx, task, payload, { isUrgent = false, delayMs = 0 } = {}) =>
  tx.rows(sql`
    select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      priority => ${isUrgent ? URGENT : 0}::integer,
      max_attempts => ${isUrgent ? URGENT_ATTEMPTS : USUAL_ATTEMPTS}::integer)`);
