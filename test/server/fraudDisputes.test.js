import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok, refused, statusesOf } from '../support/client.js';
import { confirmFraud, fileFraudReport, searchFraud } from '../support/fraud.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const seeker = await server.signUp('Sana Khan');

const reason = 'I got this number only last month.';
const note = 'The number changed hands after these events.';
const dispute = (person, { id }) => person.post('/fraud-disputes', { entryId: id, reason });
const entriesFor = async (q, person = seeker) => (await ok(searchFraud(person, q))).items;
const newest = async (person, path) => (await ok(person.get(path))).items[0];

test('the named person is told, disputes, and is cleared of the whole entry', async () => {
  const named = await server.signUp('Nitin Rao');
  const by = await server.signUp('Bala Menon');
  await confirmFraud(server, { name: 'Vikram Sethi', phone: named.phone, by });
  await confirmFraud(server, { upiId: `${named.phone.slice(3)}@ybl` });
  assert.match((await newest(named, '/me/notifications')).body, /you can dispute it/);

  const [entry] = await entriesFor(named.phone, named);
  assert.deepEqual([entry.isOwnNumber, entry.disputed], [true, false]);
  assert.deepEqual(await statusesOf([dispute(named, entry), dispute(named, entry)]), [201, 409]);
  const [seen] = await entriesFor('Vikram');
  assert.deepEqual([seen.isOwnNumber, seen.disputed], [false, true]);

  const { id } = await newest(named, '/me/fraud-disputes');
  const shown = await server.parts.fraud.reviewCase.describe(
    server.db,
    await server.openCaseOn(id),
  );
  assert.deepEqual(
    [shown.dispute.reason, shown.reports.length, shown.namedUserIds],
    [reason, 2, [named.id]],
  );

  await ok(server.decide(id, 'reject', { note }));
  assert.deepEqual([await entriesFor(named.phone), await entriesFor('Vikram')], [[], []]);
  assert.equal((await newest(named, '/me/fraud-disputes')).status, 'removed');
  assert.equal((await newest(named, '/me/notifications')).body, note);
  assert.match((await newest(by, '/me/fraud-reports')).dismissReason, /was disputed/);
});

test('anyone else must be verified, and a kept entry stays', async () => {
  const entry = await confirmFraud(server, { upiId: 'flat.owner@ybl' });
  await refused(dispute(seeker, entry), 403, 'not_entitled');

  const chitra = await server.verified('Chitra Sen');
  await refused(dispute(chitra, await fileFraudReport(seeker, { phone: '9800000002' })), 404);
  await ok(server.decide((await ok(dispute(chitra, entry))).id, 'approve'));
  assert.equal((await newest(chitra, '/me/fraud-disputes')).status, 'kept');
  assert.equal((await entriesFor('flat.owner@ybl'))[0].disputed, false);

  await ok(server.decide((await ok(dispute(chitra, entry))).id, 'approve'));
  await ok(server.decide((await ok(dispute(chitra, entry))).id, 'approve'));
  await refused(dispute(chitra, entry), 429);
});

test('removing an entry settles its other disputes, and spares a later report', async () => {
  const entry = await confirmFraud(server, { phone: '9800000003' });
  const [dev, esha] = [await server.verified('Dev Shah'), await server.verified('Esha Das')];
  const [first, second] = [await ok(dispute(dev, entry)), await ok(dispute(esha, entry))];
  const later = await confirmFraud(server, { phone: '9800000003' });

  await ok(server.decide(first.id, 'reject', { note }));
  assert.equal(await server.openCaseOn(second.id), undefined);
  assert.equal((await newest(esha, '/me/fraud-disputes')).status, 'removed');
  const [left] = await entriesFor('9800000003');
  assert.deepEqual([left.id, left.reportCount], [later.id, 1]);
});

test('a moderator does not judge a dispute of their own report', async () => {
  const by = await server.newModerator('Farid Ali');
  const named = await server.signUp('Gita Nair');
  const { id } = await ok(dispute(named, await confirmFraud(server, { phone: named.phone, by })));
  const path = `/moderation/cases/${(await server.openCaseOn(id)).id}/decision`;
  await refused(by.post(path, { decision: 'approve' }), 403, 'own_case');
});
