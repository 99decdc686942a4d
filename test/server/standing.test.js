import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { newChat, openThread } from '../support/chat.js';
import { ok, refused } from '../support/client.js';
import { fileFraudReport, STORY, SUMMARY } from '../support/fraud.js';
import { listingBody } from '../support/listings.js';
import { emptyCell, fileReport, flagTogether, writePost } from '../support/neighbourhood.js';
import { fileRequest, resolveRequest, setStatus, startTenancy } from '../support/tenancy.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.moderator();
const asha = await server.signUp('Asha Rao');

const leaveAndReturn = async (person, awayMs) => {
  await ok(person.delete('/me'));
  await server.advance(awayMs);
  return server.signUp('Vikram Shah', { phone: person.phone });
};

const ENDINGS = {
  suspension: {
    end: ({ id }) => moderator.post(`/moderation/people/${id}/suspend`, { reason: 'Spam.' }),
    status: 403,
  },
  deletion: { end: (person) => person.delete('/me'), status: 401 },
};

for (const [ending, { end, status }] of Object.entries(ENDINGS)) {
  test(`nothing that was on its way is created after a ${ending}`, async (t) => {
    const vikram = await server.landlord('Vikram Shah');
    const post = await writePost(asha, emptyCell());
    const creations = Object.entries({
      '/listings': await listingBody(vikram),
      '/posts': { areaKey: post.areaKey, text: 'Cheap flats' },
      [`/posts/${post.id}/comments`]: { text: 'Cheap flats' },
      '/fraud-reports': { name: 'Asha', description: STORY },
      '/kyc': { propertyDocPaths: [await vikram.upload('kyc')], consent: true },
    });

    // Every request is let in, and waits there until the account has ended.
    const { once } = server.parts.idempotency;
    const waiting = [];
    t.mock.method(server.parts.idempotency, 'once', async (...request) => {
      const turn = new Promise((resolve) => waiting.push(resolve));
      if (waiting.length > creations.length) {
        await ok(end(vikram));
        waiting.forEach((resume) => resume());
      }
      await turn;
      return once(...request);
    });

    const calls = creations.map(([path, body]) => vikram.post(path, body));
    calls.push(fileReport(vikram, post.areaKey));
    await Promise.all(calls.map((call) => refused(call, status)));
  });
}

test('deleting an account while its fraud report is being confirmed fails neither', async (t) => {
  const vikram = await server.signUp('Vikram Shah');
  const report = await fileFraudReport(asha, { phone: vikram.phone });

  // The deletion holds the account, and goes on only once the decision waits for it.
  const { lock } = server.parts.accounts;
  const blocked = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let decision;
  const lockThenDecide = async (...account) => {
    const user = await lock(...account);
    decision = server.decide(report.id, 'approve', { publicSummary: SUMMARY });
    while (!(await server.db.row(blocked)));
    return user;
  };
  t.mock.method(server.parts.accounts, 'lock', lockThenDecide, { times: 1 });

  await ok(vikram.delete('/me'));
  assert.equal((await ok(decision)).status, 'approved');
});

test('one person cannot hide a post by deleting their account and returning', async () => {
  const post = await writePost(asha, emptyCell());
  let vikram = await server.signUp('Vikram Shah');
  for (let account = 0; account < 3; account += 1) {
    await flagTogether([vikram], 'post', post);
    vikram = await leaveAndReturn(vikram, MINUTE);
  }
  assert.equal((await ok(asha.get(`/posts/${post.id}`))).status, 'visible');
});

test('nor sink an area, whether or not the earlier accounts are erased yet', async () => {
  const cell = emptyCell();
  const statusOfReportBy = async (person) => (await ok(fileReport(person, cell))).status;
  let vikram = await server.signUp('Vikram Shah');
  for (const awayMs of [3 * HOUR, MINUTE]) {
    assert.equal(await statusOfReportBy(vikram), 'visible');
    vikram = await leaveAndReturn(vikram, awayMs);
  }
  assert.equal(await statusOfReportBy(vikram), 'hidden');
  assert.equal(await statusOfReportBy(asha), 'visible');
});

test('whoever reports a chat first is still answerable to a report back', async () => {
  const { owner, seeker, thread } = await newChat(server);
  await flagTogether([owner], 'thread', thread);
  assert.equal(await server.openCaseOn(owner.id), undefined);

  await flagTogether([seeker], 'thread', thread);
  assert.equal((await server.openCaseOn(owner.id)).subjectId, owner.id);
});

test('someone who is warned does not learn which chat was reported', async () => {
  const { owner, seeker, thread } = await newChat(server);
  await flagTogether([seeker], 'thread', thread);
  await ok(server.decide(thread.id, 'reject', { note: 'Be polite.' }));

  const [{ body, link }] = (await ok(owner.get('/me/notifications'))).items;
  assert.deepEqual([body, link], ['Be polite.', null]);
  const { moderatorActions } = await ok(owner.get('/me/export'));
  assert.ok(!JSON.stringify(moderatorActions).includes(thread.id));
});

test('a moderator does not decide a report on their own chat', async () => {
  const thread = await openThread(moderator, (await newChat(server)).flat);
  await flagTogether([moderator], 'thread', thread);
  await refused(server.decide(thread.id, 'reject', { note: 'Rude to me.' }), 403, 'own_case');
});

test('a request cannot be reopened to a landlord who has just left', async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const request = await resolveRequest(admin, await ok(fileRequest(tenant, property)));
  await ok(admin.delete('/me'));
  await refused(setStatus(tenant, request, 'open'), 409, 'tenancy_ended');
});

test('a case that is erased while it is being decided is not found', async (t) => {
  const vikram = await server.signUp('Vikram Shah');
  const submission = await server.submitKyc(vikram);
  t.mock.method(server.parts.handedIn.cases.kyc, 'lock', async () => {
    await ok(vikram.delete('/me'));
    await server.advance(3 * HOUR);
  });
  await refused(server.decide(submission.id, 'approve'), 404);
});
