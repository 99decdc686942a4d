import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDevServer } from '../../dev/server.js';
import { MINUTE } from '../../rules/time.js';
import { createLog } from '../../server/src/core/log.js';
import { sql } from '../../server/src/core/sql.js';
import { devDatabaseUrl, dropDatabase, siblingUrl } from '../../dev/database.js';
import { jobsSettled } from '../../dev/jobs.js';
import { createClient, ok } from '../support/client.js';
import { createPeople } from '../support/people.js';
import {
  addProperty,
  fileRequest,
  moveIn,
  resolveRequest,
  setStatus,
  startTenancy,
} from '../support/tenancy.js';

const databaseUrl = siblingUrl(devDatabaseUrl(), `pakka_test_pushes_${process.pid}`);
const BATCH_TASK = 'sendMaintenanceBatches';

/** A node whose batches follow only its movable clock, so that a real quarter-hour changes nothing. */
const startNode = async () => {
  const log = createLog('silent');
  const node = await createDevServer({ databaseUrl, mediaDir: 'unused', port: 0, log });
  const { schedule } = node.parts.handedIn;
  const pattern = schedule[BATCH_TASK];
  delete schedule[BATCH_TASK];
  const url = await node.start();
  schedule[BATCH_TASK] = pattern;
  return { ...node, url, ...createPeople({ url, parts: node.parts, sms: node.standIns.sms }) };
};

let node = await startNode();
after(async () => {
  await node.stop();
  await dropDatabase(databaseUrl);
});

const nextBatch = () => ok(createClient(node.url).post('/dev/clock', { advanceMs: 15 * MINUTE }));

const pushesTo = async ({ id }) => {
  await jobsSettled(node.parts.db);
  return node.standIns.push.sentTo(id);
};
const urgenciesPushedTo = async (person) => (await pushesTo(person)).map(({ urgency }) => urgency);

const breakGateway = (t) =>
  t.mock.method(node.standIns.push, 'notify', () => Promise.reject(new Error('Gateway down'))).mock;

const skipRetryWait = () =>
  node.parts.db.rows(sql`
    select count(*), pg_notify('jobs:insert', '{"count":10}')
    from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);

test('an emergency is pushed at once, once, and again if it is reopened', async () => {
  const { admin, tenant, property } = await startTenancy(node);
  const emergency = { urgency: 'emergency', description: 'A pipe has burst.' };
  const file = () => ok(fileRequest(tenant, property, emergency, { 'idempotency-key': 'burst' }));
  const [request] = await Promise.all([file(), file()]);
  assert.deepEqual(await pushesTo(admin), [
    {
      title: 'Emergency: Plumbing at Flat 402, Sai Residency',
      body: 'Ananya: A pipe has burst.',
      urgency: 'emergency',
    },
  ]);
  await nextBatch();
  assert.equal((await pushesTo(admin)).length, 1);

  await resolveRequest(admin, request);
  const titles = (await pushesTo(tenant)).map(({ title }) => title);
  assert.ok(titles.includes('Plumbing request: resolved'));
  await ok(setStatus(tenant, request, 'open', '💧'.repeat(250)));
  assert.equal((await pushesTo(admin))[1].body, `Ananya: ${'💧'.repeat(192)}…`);
});

test('the rest go in one push for each admin, which repeats nothing', async () => {
  const { admin, tenant, property } = await startTenancy(node);
  const other = await startTenancy(node);
  const cottage = await addProperty(admin, 'Rose Cottage, Baner');
  await moveIn(admin, cottage, tenant);
  await ok(fileRequest(tenant, property));
  await ok(fileRequest(tenant, cottage, { category: 'electrical', urgency: 'high' }));
  await ok(fileRequest(other.tenant, other.property));
  assert.deepEqual(await pushesTo(admin), []);

  await Promise.all([nextBatch(), nextBatch(), nextBatch()]);
  const title = '2 maintenance requests waiting';
  const body = 'Electrical, Plumbing at 2 properties';
  assert.deepEqual(await pushesTo(admin), [{ title, body, urgency: 'high' }]);
  assert.deepEqual(await urgenciesPushedTo(other.admin), ['low']);

  const { id } = await ok(fileRequest(tenant, cottage, { category: 'pest', urgency: 'medium' }));
  await nextBatch();
  assert.deepEqual(await urgenciesPushedTo(admin), ['high', 'medium']);
  const [row] = (await ok(admin.get('/me/notifications'))).items;
  assert.deepEqual([row.body, row.link], ['Pest control at Rose Cottage', `/repair/${id}`]);
});

test('a batch leaves out what the admin has acted on, and takes in what is reopened', async () => {
  const { admin, tenant, property } = await startTenancy(node);
  const request = await resolveRequest(admin, await ok(fileRequest(tenant, property)));
  await nextBatch();
  assert.deepEqual(await pushesTo(admin), []);
  await ok(setStatus(tenant, request, 'open'));
  await nextBatch();
  assert.deepEqual(await urgenciesPushedTo(admin), ['low']);
});

const fileOneOfEach = async () => {
  const { admin, tenant, property } = await startTenancy(node);
  await ok(fileRequest(tenant, property, { urgency: 'emergency' }));
  await ok(fileRequest(tenant, property, { urgency: 'low' }));
  return admin;
};

test('a gateway failure loses no push', async (t) => {
  const gateway = breakGateway(t);
  const admin = await fileOneOfEach();
  await nextBatch();
  assert.deepEqual(await pushesTo(admin), []);
  assert.ok(gateway.callCount() >= 2);

  gateway.restore();
  await skipRetryWait();
  assert.deepEqual((await urgenciesPushedTo(admin)).sort(), ['emergency', 'low']);
});

test('a restart loses no push', async (t) => {
  breakGateway(t);
  const admin = await fileOneOfEach();
  assert.deepEqual(await pushesTo(admin), []);

  await node.stop();
  node = await startNode();
  await skipRetryWait();
  assert.deepEqual(await urgenciesPushedTo(admin), ['emergency']);
  await nextBatch();
  assert.deepEqual(await urgenciesPushedTo(admin), ['emergency', 'low']);
});
