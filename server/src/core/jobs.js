import { Logger, parseCronItems, run } from 'graphile-worker';
import { sql } from './sql.js';

/** Queues a task. Given a transaction, the job commits or vanishes with its cause. */
export const addJob = (tx, task, payload, { priority = 0 } = {}) =>
  tx.rows(sql`
    select from graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}::json, priority => ${priority}::integer)`);

/** Runs `tasks` as they are queued, and those in `schedule` by their cron patterns, in UTC. */
export const startWorker = ({ pool, tasks, schedule, log }) =>
  run({
    pgPool: pool,
    concurrency: 10,
    noHandleSignals: true,
    taskList: tasks,
    parsedCronItems: parseCronItems(
      Object.entries(schedule).map(([task, match]) => ({ task, match })),
    ),
    logger: new Logger(() => (level, message) => {
      log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
