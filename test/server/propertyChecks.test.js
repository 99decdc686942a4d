import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dateInIndia } from '../../rules/time.js';
import { ok } from '../support/client.js';
import { emptyPlace, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';
import { caseAtDesk } from '../support/vetting.js';

const server = await startTestServer();
after(server.stop);
const [lata, asha] = [await server.landlord('Lata Desai'), await server.signUp('Asha Rao')];
const address = 'B-704, Ganga Constella, Kharadi';

const post = (changes) => postListing(server, lata, { address, ...changes });
const pathOf = ({ id }) => `/listings/${id}/property-check`;
const latestOf = async (listing) => (await ok(lata.get(pathOf(listing)))).latest;
const edit = ({ id }, changes) => ok(lata.patch(`/listings/${id}`, changes));

const send = async (listing, changes, sender = lata) =>
  sender.post(pathOf(listing), {
    documentPaths: [await sender.upload('kyc')],
    consent: true,
    ...changes,
  });

const verify = async (listing) => ok(server.decide((await ok(send(listing))).id, 'approve'));

test('a matched document gives one listing a dated badge that seekers filter on', async () => {
  const place = emptyPlace();
  const [checked] = [await post(place), await post(place)];
  const found = async (query) =>
    (await ok(asha.get(`/listings?geohash=${place.geohash}&${query}`))).items;

  const check = await ok(send(checked));
  const { kind, targetType, details } = await caseAtDesk(server, check);
  assert.deepEqual(
    [kind, targetType, details.address, details.ownerName],
    ['kyc', 'property_check', address, 'Lata Desai'],
  );
  assert.deepEqual(await found('propertyVerified=true'), []);

  await ok(server.decide(check.id, 'approve'));
  for (const sort of ['newest', 'rent_asc']) {
    const shown = await found(`propertyVerified=true&sort=${sort}`);
    assert.deepEqual(
      shown.map((one) => [one.id, one.propertyVerifiedOn, one.address]),
      [[checked.id, dateInIndia(server.clock.now()), undefined]],
    );
  }
  assert.equal((await found('propertyVerified=false')).length, 2);
  assert.equal((await send(checked)).body.code, 'already_verified');
});

test('a saved search for verified properties hears of a listing when it gets the badge', async () => {
  const place = emptyPlace();
  await ok(asha.post('/me/searches', { geohash: place.geohash, propertyVerified: true }));
  const heard = async () => (await ok(asha.get('/me/notifications'))).items.map(({ link }) => link);
  const listing = await post(place);
  assert.deepEqual(await heard(), []);

  await verify(listing);
  await server.jobsDone();
  assert.deepEqual(await heard(), [`/listing/${listing.id}`]);
});

test('only a moderator reads the document, and the view is logged', async () => {
  const document = await lata.upload('kyc');
  await ok(send(await post(), { documentPaths: [document] }));
  const moderator = await server.moderator();

  const replies = await Promise.all([moderator, lata, asha].map((one) => one.get(document)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 404, 404],
  );
  const { items } = await ok(moderator.get('/moderation/audit?action=view_document'));
  assert.deepEqual(
    items.map(({ targetId }) => `/media/${targetId}`),
    [document],
  );
});

test('moving a listing removes its badge, and other edits keep it', async () => {
  const listing = await post();
  for (const move of [
    { lat: 18.6 },
    { areaName: 'Baner, Pune' },
    { address: 'B-705, Ganga Constella, Kharadi' },
    { address: null },
  ]) {
    await verify(listing);
    const respelt = (await latestOf(listing)).address.toUpperCase().replaceAll(',', '');
    assert.ok((await edit(listing, { rent: 26_000, address: respelt })).propertyVerifiedOn);
    assert.equal((await edit(listing, move)).propertyVerifiedOn, null);
    assert.equal((await latestOf(listing)).status, 'lapsed');
  }
});

test('moving or deleting a listing takes its pending check off the desk', async () => {
  const listing = await post();
  for (const change of [
    () => edit(listing, { lon: 73.8 }),
    () => ok(lata.delete(`/listings/${listing.id}`)),
  ]) {
    const { id } = await ok(send(listing));
    assert.ok(await server.openCaseOn(id));
    await change();
    assert.equal(await server.openCaseOn(id), undefined);
  }
});

test('an approval that races a move leaves no badge', async () => {
  const listing = await post();
  const { id } = await server.openCaseOn((await ok(send(listing))).id);
  const moderator = await server.moderator();
  await Promise.all([
    moderator.post(`/moderation/cases/${id}/decision`, { decision: 'approve' }),
    edit(listing, { lat: 18.7 }),
  ]);
  assert.equal((await ok(lata.get(`/listings/${listing.id}`))).propertyVerifiedOn, null);
});

test('a rejection gives its reason, leaves the landlord verified, and allows one more try', async () => {
  const listing = await post();
  await ok(server.decide((await ok(send(listing))).id, 'reject', { note: 'Another flat.' }));
  assert.equal((await latestOf(listing)).reviewerNote, 'Another flat.');
  assert.equal((await ok(lata.get('/kyc'))).badge.level, 'landlord');

  const tries = await Promise.all([send(listing), send(listing)]);
  assert.deepEqual(tries.map(({ status }) => status).sort(), [201, 409]);
});

test('a check needs the owner, a rental, an address, consent and a private upload', async () => {
  const listing = await post({ address: null, propertyVerifiedOn: '2027-01-01' });
  assert.equal(listing.propertyVerifiedOn, null);
  const faults = async (changes) => Object.keys((await send(listing, changes)).body.fields);

  assert.equal((await send(listing, { address }, asha)).status, 404);
  assert.equal((await asha.get(pathOf(listing))).status, 404);
  assert.equal((await send(await post({ kind: 'flatmate' }))).status, 409);
  assert.deepEqual(await faults({}), ['address']);
  assert.deepEqual(await faults({ address, consent: false }), ['consent']);
  assert.deepEqual(await faults({ address, documentPaths: [await lata.upload()] }), [
    'documentPaths',
  ]);

  await ok(send(listing, { address }));
  assert.equal((await ok(lata.get(`/listings/${listing.id}`))).address, address);
  assert.deepEqual(await faults({ address: '18, Model Colony' }), ['address']);
});
