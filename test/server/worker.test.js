import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.js';
import { jobsSettled } from '../../dev/jobs.js';
import { MINUTE } from '../../rules/time.js';
import { migrate, openDatabase } from '../../server/src/core/database.js';
import { addJob } from '../../server/src/core/jobs.js';
import { createLog } from '../../server/src/core/log.js';
import { sql } from '../../server/src/core/sql.js';
import { startWorker } from '../../server/src/core/worker.js';
import { scratchDatabaseUrl } from '../support/scratch.js';

const [databaseUrl, log] = [scratchDatabaseUrl(), createLog('silent')];
await createDatabaseIfMissing(databaseUrl);
const db = openDatabase(databaseUrl, log);
after(() => db.close().then(() => dropDatabase(databaseUrl)));

const start = (tasks, schedule = {}) => startWorker({ databaseUrl, tasks, schedule, log });
const alterJobs = (changes) => db.rows(sql`update graphile_worker._private_jobs set ${changes}`);
const ran = new EventEmitter();
const report = (payload) => void ran.emit('job', payload);

test('nodes that start together on an empty database migrate it once', async () => {
  await Promise.all([1, 2, 3, 4].map(() => migrate(databaseUrl, log)));
  const repeats = await db.rows(sql`select name from migrations group by name having count(*) > 1`);
  assert.deepEqual(repeats, []);
});

test('a periodic job runs once across nodes, even one that fell due while all were down', async (t) => {
  const due = new Date(Date.now() - 10 * MINUTE);
  const hourly = t.mock.fn(report);
  const startNode = () => start({ hourly }, { hourly: `${due.getUTCMinutes()} * * * *` });
  await db.rows(sql`
    insert into graphile_worker._private_known_crontabs values ('hourly', now() - interval '1 day')`);

  const first = once(ran, 'job');
  const nodes = await Promise.all([1, 2, 3].map(startNode));
  await first;
  await Promise.all(nodes.map((node) => node.stop()));
  assert.equal(hourly.mock.callCount(), 1);
  assert.deepEqual(await db.rows(sql`select id from graphile_worker.jobs`), []);
});

test("a dead node's job is taken over, and a living node's slow job is left to it", async (t) => {
  const slow = t.mock.fn(() => report() ?? once(ran, 'finish'));
  t.after((await start({ slow, report })).stop);
  await Promise.all([once(ran, 'job'), addJob(db, 'slow', {})]);
  const holderIsKnown = sql`select from graphile_worker.jobs j join job_runners r on r.id = j.locked_by`;
  while (!(await db.row(holderIsKnown))) await sleep(50);

  const takenOver = once(ran, 'job');
  await db.rows(sql`select graphile_worker.add_job('report', '"orphan"', run_at => 'infinity')`);
  await alterJobs(sql`
    run_at = now(), locked_at = now() - interval '1 minute', locked_by = coalesce(locked_by, 'dead')`);
  assert.deepEqual(await takenOver, ['orphan']);
  const stillHeld = await db.rows(sql`
    select attempts from graphile_worker.jobs where locked_at < now() - interval '1 minute'`);
  ran.emit('finish');
  await jobsSettled(db);
  assert.deepEqual([stillHeld, slow.mock.callCount()], [[{ attempts: 1 }], 1]);
});

test('jobs go on running after a connection drops while the end of one is recorded', async (t) => {
  const locked = () => report() ?? once(ran, 'locked');
  t.after((await start({ locked, report })).stop);
  await Promise.all([once(ran, 'job'), addJob(db, 'locked', {})]);
  await db.transaction(async (tx) => {
    await tx.rows(sql`delete from graphile_worker._private_jobs`);
    ran.emit('locked');
    const cutWhoeverWaits = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'transactionid'`;
    while (!(await db.row(cutWhoeverWaits))) await sleep(15);
  });
  const [payload] = await Promise.all([once(ran, 'job'), addJob(db, 'report', 'afterwards')]);
  assert.deepEqual(payload, ['afterwards']);
});

test('after a long outage an urgent job is still tried again within seconds', async (t) => {
  await addJob(db, 'urgent', {}, { isUrgent: true });
  await addJob(db, 'usual', {});
  await alterJobs(sql`attempts = 25, run_at = now() + interval '6 hours'`);
  t.after((await start({ report })).stop);

  const dueSoon = sql`
    select task_identifier from graphile_worker.jobs
    where run_at <= now() + interval '10 seconds' and attempts < max_attempts`;
  while (!(await db.row(dueSoon))) await sleep(50);
  assert.deepEqual(await db.rows(dueSoon), [{ taskIdentifier: 'urgent' }]);
});
