import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../rules/time.js';
import { LISTINGS_PER_BATCH } from '../../server/src/availability/queries.js';
import { raw, sql } from '../../server/src/core/sql.js';
import { ok, refused } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const seeker = await server.signUp('Sam Dsouza');

const ASKED = 'Is your place still free?';
const PAUSED = 'Your listing was paused';

const listed = async () => {
  const owner = await server.landlord('Lata Joshi');
  const { id } = await postListing(server, owner);
  const path = `/listings/${id}`;
  const heard = () =>
    server.push
      .sentTo(owner.id)
      .map(({ title }) => title)
      .filter((title) => [ASKED, PAUSED].includes(title));
  return { owner, id, path, heard, read: () => ok(owner.get(path)) };
};

test("an owner is asked once after 30 days, and 7 days' silence pauses the listing", async () => {
  const { owner, path, heard, read } = await listed();
  await server.advance(30 * DAY - HOUR);
  assert.deepEqual(heard(), []);
  await server.advance(HOUR);
  assert.deepEqual(heard(), [ASKED]);
  assert.ok((await read()).availabilityAskedAt);
  assert.ok(!('availabilityAskedAt' in (await ok(seeker.get(path)))));

  await server.advance(7 * DAY - HOUR);
  assert.equal((await read()).status, 'active');
  await server.advance(HOUR);
  assert.equal((await read()).status, 'paused');
  assert.deepEqual(heard(), [ASKED, PAUSED]);
  await refused(seeker.get(path), 404);
  await refused(owner.post(`${path}/confirm`), 409, 'wrong_state');

  const resumed = await ok(owner.post(`${path}/resume`));
  assert.deepEqual([resumed.status, resumed.availabilityAskedAt], ['active', null]);
  await server.advance(29 * DAY);
  assert.deepEqual(heard(), [ASKED, PAUSED]);
});

test('a yes restarts the clock, with no new review', async () => {
  const { owner, path, heard, read } = await listed();
  await server.advance(35 * DAY);
  await refused(seeker.post(`${path}/confirm`), 403);

  server.ai.mode = 'flag';
  assert.equal((await ok(owner.post(`${path}/confirm`))).availabilityAskedAt, null);
  await server.advance(29 * DAY);
  server.ai.mode = 'pass';
  assert.equal((await read()).status, 'active');
  assert.deepEqual(heard(), [ASKED]);
  await server.advance(DAY);
  assert.deepEqual(heard(), [ASKED, ASKED]);
});

test('the 7 days run from the question, however late; a paused listing is left alone', async () => {
  const [late, paused] = [await listed(), await listed()];
  await ok(paused.owner.post(`${paused.path}/pause`));
  await server.advance(45 * DAY);
  assert.equal((await late.read()).status, 'active');
  assert.deepEqual([late.heard(), paused.heard()], [[ASKED], []]);
});

test('two runs at once ask once about each of several batches of listings', async () => {
  const { id, heard } = await listed();
  const copies = 2 * LISTINGS_PER_BATCH + 1;
  const copied = raw(`owner_id, updated_at, lat, lon, rent, deposit, approved_version, kind, type,
    furnishing, status, area_name, geohash, amenities, photos, description`);
  await server.db.rows(sql`
    insert into listings (created_at, ${copied})
    select created_at - interval '31 days', ${copied}
    from listings, generate_series(1, ${copies}) where id = ${id}`);

  const { checkAll } = server.parts.availability;
  await Promise.all([checkAll(), checkAll()]);
  await server.jobsDone();
  assert.equal(heard().length, copies);
});
