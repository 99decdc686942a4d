import { EventEmitter, once } from 'node:events';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { HOUR } from '../../../rules/time.js';
import { openPool } from './database.js';
import { URGENT, URGENT_RETRY_SECONDS } from './jobs.js';
import { sql } from './sql.js';

const ROUND_MS = 2000;
const presumedDeadBefore = sql`now() - interval '10 seconds'`;

const reportAlive = (ids) => sql`
  with gone as (delete from job_runners where seen_at < now() - interval '1 hour' and id <> all(${ids}))
  insert into job_runners select unnest(${ids}::text[]), now()
  on conflict (id) do update set seen_at = now()`;

// Left to itself, the queue would keep a dead runner's jobs locked for four hours.
const freeOrphans = sql`
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs
  where locked_at < ${presumedDeadBefore}
    and locked_by not in (select id from job_runners where seen_at >= ${presumedDeadBefore})
  having count(*) > 0`;

const soon = sql`now() + make_interval(secs => ${URGENT_RETRY_SECONDS})`;
const hastenUrgent = sql`
  select graphile_worker.reschedule_jobs(array_agg(id), run_at => ${soon})
  from graphile_worker.jobs
  where priority = ${URGENT} and locked_at is null and run_at > ${soon}
  having count(*) > 0`;

/** One runner of the queue. Its id is in `working` until it has no job in hand and takes no more. */
const startRunner = async ({ pool, tasks, schedule, log }, working) => {
  const events = new EventEmitter();
  const finished = once(events, 'pool:gracefulShutdown:complete');
  events.on('pool:create', ({ workerPool: { id } }) => {
    working.set(id, finished);
    finished.then(() => working.delete(id));
  });

  // After a database error it has either stopped, or may have locked a job that it knows nothing of.
  let isSound = true;
  for (const name of ['pool:fatalError', 'worker:getJob:error', 'stop'])
    events.on(name, () => (isSound = false));

  const runner = await run({
    pgPool: pool,
    events,
    concurrency: 10,
    noHandleSignals: true,
    taskList: tasks,
    // Unbatched, a job's end that cannot be recorded is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(
      Object.entries(schedule).map(([task, match]) => ({
        task,
        match,
        options: { backfillPeriod: HOUR },
      })),
    ),
    logger: new Logger(() => (level, message) => {
      log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });

  return {
    isSound: () => isSound,
    // An unsound runner may have stopped already, or may never confirm that it has.
    stop: () => (isSound ? runner.stop() : void runner.stop().catch(() => {})),
  };
};

/** Runs `tasks` as they are queued, and those in `schedule` by their cron patterns, in UTC. */
export const startWorker = async ({ databaseUrl, ...work }) => {
  const pool = openPool(databaseUrl, work.log, { max: 4 });
  const working = new Map();
  const newRunner = () => startRunner({ ...work, pool }, working);
  let runner = await newRunner();
  let isStopping = false;
  let round;

  const tend = async () => {
    for (const statement of [reportAlive([...working.keys()]), freeOrphans, hastenUrgent])
      await pool.query(statement);
    if (runner.isSound() || isStopping) return;
    runner.stop();
    runner = await newRunner();
  };
  const rounds = setInterval(() => {
    round ??= tend()
      .catch((err) => work.log.warn({ err }, 'the job queue could not be tended'))
      .finally(() => (round = undefined));
  }, ROUND_MS);

  return {
    stop: async () => {
      isStopping = true;
      await round;
      await Promise.all([runner.stop(), ...working.values()]);
      clearInterval(rounds);
      await round;
      await pool.end();
    },
  };
};
