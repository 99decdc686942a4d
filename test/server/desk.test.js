import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { confirmFraud } from '../support/fraud.js';
import { emptyPlace, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.moderator();

const REASON = 'You asked for money before a visit.';
const change = (action, { id }, reason = REASON) =>
  moderator.post(`/moderation/people/${id}/${action}`, { reason });
const logged = async (query) =>
  (await ok(moderator.get(`/moderation/audit?${new URLSearchParams(query)}`))).items;

test('a person is found by phone, however it is typed', async () => {
  const { id } = await server.signUp('Asha Rao', { phone: '+919800000001' });
  const search = (phone) => moderator.get(`/moderation/people?${new URLSearchParams({ phone })}`);
  for (const typed of ['98000 00001', '+91-98000-00001', '०९८००० ००००१']) {
    assert.deepEqual(await idsIn(search(typed)), [id]);
  }
  assert.deepEqual(await idsIn(search('9800000002')), []);
  assert.match((await refused(search('98000'), 422)).fields.phone, /10-digit/);
});

test('a suspension acts at once, tells the person why, and can be lifted', async () => {
  const bala = await server.landlord('Bala Menon');
  const { geohash, ...position } = emptyPlace();
  const listing = await postListing(server, bala, position);
  const found = () => idsIn(moderator.get(`/listings?geohash=${geohash}`));
  assert.deepEqual(await found(), [listing.id]);
  const closed = once(await bala.connect(), 'disconnect');

  assert.equal((await ok(change('suspend', bala))).suspensionReason, REASON);
  await closed;
  await refused(bala.get('/listings'), 403, 'suspended');
  await assert.rejects(bala.connect(), /suspended/);
  assert.deepEqual(await found(), []);
  await server.jobsDone();
  assert.equal(server.push.sentTo(bala.id).at(-1).body, REASON);

  const restored = await ok(change('restore', bala, 'It was our mistake.'));
  assert.deepEqual([restored.suspendedAt, restored.suspensionReason], [null, null]);
  assert.deepEqual(await found(), [listing.id]);
  assert.equal((await ok(bala.get('/me/notifications'))).items[0].body, 'It was our mistake.');
});

test('a suspension needs a reason and someone else, and happens once', async () => {
  const chitra = await server.signUp('Chitra Sen');
  assert.ok((await refused(change('suspend', chitra, ' '), 422)).fields.reason);
  await refused(change('suspend', { id: moderator.id.toUpperCase() }), 403, 'own_account');
  await refused(change('suspend', { id: randomUUID() }), 404);
  await refused(change('restore', chitra), 409, 'not_suspended');

  const twice = [change('suspend', chitra), change('suspend', chitra)];
  assert.deepEqual(await statusesOf(twice), [200, 409]);
  assert.equal((await logged({ subjectId: chitra.id })).length, 1);
});

test("decisions, document views and suspensions are logged, and make the person's history", async () => {
  const dev = await server.signUp('Dev Patil');
  const submission = await server.submitKyc(dev);
  const { id } = await server.openCaseOn(submission.id);
  await ok(moderator.get('/moderation/cases'));
  const { details } = await ok(moderator.get(`/moderation/cases/${id}`));
  assert.deepEqual(await logged({ subjectId: dev.id }), []);

  await ok(moderator.get(details.selfiePath));
  await ok(server.decide(submission.id, 'reject', { note: 'The ID is blurred.' }));
  await ok(change('suspend', dev));

  const entries = await logged({ subjectId: dev.id });
  assert.deepEqual(
    entries.map(({ action, actorName, subjectName, note }) => [
      action,
      actorName,
      subjectName,
      note,
    ]),
    [
      ['suspend', 'Meera Nair', 'Dev Patil', REASON],
      ['reject', 'Meera Nair', 'Dev Patil', 'The ID is blurred.'],
      ['view_document', 'Meera Nair', 'Dev Patil', null],
    ],
  );
  assert.deepEqual(await logged({ action: 'view_document' }), [entries[2]]);

  const { history, caseCounts } = await ok(moderator.get(`/moderation/people/${dev.id}`));
  assert.deepEqual(history, entries.slice(0, 2));
  assert.deepEqual(caseCounts, { open: 0, approved: 0, rejected: 1 });
});

test('the audit log does not tell a moderator who accused them of fraud', async () => {
  const accused = await server.newModerator('Kiran Shah');
  const { id } = await confirmFraud(server, { phone: accused.phone });
  const logs = async (reader) =>
    (await ok(reader.get('/moderation/audit'))).items.some(({ targetId }) => targetId === id);
  assert.deepEqual([await logs(moderator), await logs(accused)], [true, false]);
});
