import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { FINDINGS } from '../../rules/vetting/index.js';
import { ok } from '../support/client.js';
import { confirmFraud } from '../support/fraud.js';
import { postItem } from '../support/items.js';
import { emptyPlace, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';
import { caseAtDesk, roomPicture, showing } from '../support/vetting.js';

const server = await startTestServer();
after(server.stop);
const [lata, vikram] = [
  await server.landlord('Lata Desai'),
  await server.landlord('Vikram Rathod'),
];

const post = (owner, changes) => postListing(server, owner, changes);
const findingsOn = async (record) => (await caseAtDesk(server, record)).details.findings;

test('a resized, recompressed or mirrored copy goes to a person, beside the first', async () => {
  const original = await post(lata, await showing(lata, roomPicture(1)));
  assert.equal(original.status, 'active');

  const copy = await post(vikram, await showing(vikram, roomPicture(1).resize(360), 35));
  const [{ code, copies }] = await findingsOn(copy);
  const [{ url, first }] = copies;
  assert.deepEqual(
    [code, url, first.url, first.ownerName],
    ['reused_photo', copy.photos[0], original.photos[0], 'Lata Desai'],
  );
  assert.equal(copy.findings, undefined);
  const item = await postItem(server, vikram, await showing(vikram, roomPicture(1).flop()));
  assert.equal((await findingsOn(item))[0].code, 'reused_photo');

  await ok(server.decide(copy.id, 'approve'));
  const again = await post(lata, await showing(lata, roomPicture(1).resize(800)));
  assert.equal(again.status, 'active');
});

test('another room, and the same flat colour, match nothing', async () => {
  for (const [owner, seed] of [
    [lata, 2],
    [vikram, 3],
  ]) {
    assert.equal((await post(owner, await showing(owner, roomPicture(seed)))).status, 'active');
    assert.equal((await post(owner)).status, 'active');
  }
});

test('of two accounts that send one picture at once, only one goes live', async () => {
  const [hers, his] = [await showing(lata, roomPicture(4)), await showing(vikram, roomPicture(4))];
  const both = await Promise.all([post(lata, hers), post(vikram, his)]);
  assert.deepEqual(both.map(({ status }) => status).sort(), ['active', 'pending_moderation']);
});

test('a rental under half of the local median goes to a person, and a share of one does not', async () => {
  const place = emptyPlace();
  await Promise.all([28, 29, 30, 31, 32].map((k) => post(lata, { ...place, rent: k * 1000 })));

  const [{ code, range }] = await findingsOn(await post(vikram, { ...place, rent: 14_000 }));
  assert.deepEqual([code, range.median], ['low_rent', 30_000]);
  assert.equal((await post(vikram, { ...place, rent: 9000, kind: 'flatmate' })).status, 'active');
  assert.equal((await post(vikram, { ...emptyPlace(), rent: 900 })).status, 'active');
});

test('a number counts once the register confirms it, in any field', async () => {
  const description = 'Call 98000 00001.';
  assert.equal((await post(vikram, { description })).status, 'active');
  await confirmFraud(server, { phone: '9800000001' });

  assert.deepEqual((await findingsOn(await post(vikram, { description })))[0].phones, [
    '+919800000001',
  ]);
  const item = await postItem(server, vikram, { title: 'Sofa 9800000001@ybl' });
  assert.deepEqual((await findingsOn(item))[0].upiIds, ['9800000001@ybl']);
});

test('an edit is vetted again, also with the AI down', async (t) => {
  const description = "No brokerage. Near the temple. Two months' advance as deposit.";
  const listing = await post(lata, { description });
  assert.equal(listing.status, 'active');

  server.ai.mode = 'error';
  t.after(() => (server.ai.mode = 'pass'));
  const changes = { description: 'Brokerage 15 days.', amenities: ['Hindus only'] };
  await ok(lata.patch(`/listings/${listing.id}`, changes));
  await server.jobsDone();
  const { reasons } = await caseAtDesk(server, listing);
  assert.deepEqual(reasons.slice(0, 2), [FINDINGS.brokerage, FINDINGS.exclusion]);
});

test('a picture is still known after its listing and file are gone', async () => {
  const original = await post(lata, await showing(lata, roomPicture(5)));
  await ok(lata.delete(`/listings/${original.id}`));
  await server.advance(8 * DAY);

  const [{ copies }] = await findingsOn(await post(vikram, await showing(vikram, roomPicture(5))));
  assert.deepEqual([copies[0].first.url, copies[0].first.state], [null, 'Deleted']);
});
