import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../server/src/core/sql.js';
import { ok, refused, statusesOf } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.moderator();

const documentsOf = async (person) => ({
  idImagePath: await person.upload('kyc'),
  selfiePath: await person.upload('kyc'),
  consent: true,
});

const stateOf = async (person) => {
  const { status, badge } = await ok(person.get('/kyc'));
  return [status, badge?.level];
};

test('a first submission needs an ID, a selfie and consent', async () => {
  const asha = await server.signUp('Asha Rao');
  const withoutConsent = { ...(await documentsOf(asha)), consent: false };
  assert.ok((await refused(asha.post('/kyc', withoutConsent), 422)).fields.consent);

  const { fields } = await refused(asha.post('/kyc', { consent: true }), 422);
  assert.deepEqual(Object.keys(fields), ['idImagePath', 'selfiePath']);
  assert.deepEqual(await stateOf(asha), ['none', undefined]);
});

test('only one submission waits at a time', async () => {
  const bala = await server.signUp('Bala Menon');
  const documents = await documentsOf(bala);
  const both = [bala.post('/kyc', documents), bala.post('/kyc', documents)];
  assert.deepEqual(await statusesOf(both), [201, 409]);
});

test('a rejection shows its reason and allows another try', async () => {
  const chitra = await server.signUp('Chitra Sen');
  const note = 'The ID is blurred.';
  await ok(server.decide((await server.submitKyc(chitra)).id, 'reject', { note }));
  await server.jobsDone();
  const me = await ok(chitra.get('/me'));
  assert.deepEqual([me.kycStatus, me.kycRejectReason], ['rejected', note]);
  assert.equal(server.push.sentTo(chitra.id)[0].body, note);

  const second = await server.submitKyc(chitra);
  assert.deepEqual(await stateOf(chitra), ['pending', undefined]);
  await ok(server.decide(second.id, 'approve'));
  assert.deepEqual(await stateOf(chitra), ['approved', 'id']);
});

test('a property document added later leaves the approval standing', async () => {
  const dev = await server.verified('Dev Patil');
  const addDocument = async () =>
    ok(dev.post('/kyc', { propertyDocPaths: [await dev.upload('kyc')], consent: true }));

  const refusedDocument = await addDocument();
  assert.deepEqual(await stateOf(dev), ['approved', 'id']);
  await ok(server.decide(refusedDocument.id, 'reject', { note: 'The bill names someone else.' }));
  assert.deepEqual(await stateOf(dev), ['approved', 'id']);

  await ok(server.decide((await addDocument()).id, 'approve'));
  assert.deepEqual(await stateOf(dev), ['approved', 'landlord']);
});

test('a verified name changes only through a new submission', async () => {
  const esha = await server.landlord('Esha Gupta');
  await refused(esha.patch('/me', { name: 'Isha Verma' }), 409, 'name_verified');
  await ok(esha.patch('/me', { name: 'Esha Gupta', city: 'Mumbai' }));
  await refused(esha.post('/kyc', { name: 'Isha Verma', consent: true }), 422);

  const { id } = await ok(esha.post('/kyc', { ...(await documentsOf(esha)), name: 'Isha Verma' }));
  assert.equal((await ok(esha.get('/me'))).name, 'Esha Gupta');
  await ok(server.decide(id, 'approve'));
  assert.equal((await ok(esha.get('/me'))).firstName, 'Isha');
  assert.deepEqual(await stateOf(esha), ['approved', 'landlord']);
});

test('only moderators read the files, and each view is logged', async () => {
  const farah = await server.signUp('Farah Khan');
  const documents = await documentsOf(farah);
  await refused(moderator.get(documents.idImagePath), 404);
  await ok(farah.post('/kyc', documents));

  const { status, headers } = await moderator.get(documents.idImagePath);
  assert.deepEqual([status, headers.get('cache-control')], [200, 'no-store']);
  await refused(farah.get(documents.idImagePath), 404);
  await refused(server.nobody.get(documents.idImagePath), 401);

  const views = await server.db.rows(
    sql`select actor_id, action from audit_log where subject_id = ${farah.id}`,
  );
  assert.deepEqual(views, [{ actorId: moderator.id, action: 'view_document' }]);
});

test('a submission lists its files, which even a moderator cannot read if they are their own', async () => {
  const kiran = await server.newModerator('Kiran Rao');
  const documents = await documentsOf(kiran);
  const { idImagePath, selfiePath, propertyDocPaths } = await ok(kiran.post('/kyc', documents));
  assert.deepEqual(
    [idImagePath, selfiePath, propertyDocPaths],
    [documents.idImagePath, documents.selfiePath, []],
  );
  await ok(moderator.get(idImagePath));
  await refused(kiran.get(idImagePath), 404);
});
