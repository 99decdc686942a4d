import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { geohashOf } from '../../rules/geo.js';
import { MAX_SAVED_SEARCHES } from '../../rules/searches.js';
import { sql } from '../../server/src/core/sql.js';
import { SEARCHES_PER_JOB } from '../../server/src/searches/alerts.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { emptyPlace, KHARADI, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const isAlert = ({ title }) => title.startsWith('New match');

/** The ids of the listings that a person was told of, newest first. */
const toldOf = async (person) => {
  await server.jobsDone();
  const { items } = await ok(person.get('/me/notifications'));
  return items.filter(isAlert).map(({ link }) => link.split('/').at(-1));
};

const scene = async () => {
  const { geohash, ...position } = emptyPlace();
  const owner = await server.landlord('Lata Joshi');
  const seeker = await server.signUp('Sam Dsouza');
  return {
    owner,
    seeker,
    position,
    save: (filters, person = seeker) => ok(person.post('/me/searches', { geohash, ...filters })),
    post: (changes) => postListing(server, owner, { ...position, ...changes }),
  };
};

test('a search is saved once, listed, and deleted by its own person alone', async () => {
  const [seeker, other] = [await server.signUp('Sam'), await server.signUp('Tara')];
  const geohash = geohashOf(KHARADI);
  const body = { geohash, type: '2bhk', rentMax: '₹30,000', furnishing: '', sort: 'rent_asc' };
  const saved = await ok(seeker.post('/me/searches', body));
  assert.deepEqual(saved.filters, { geohash, radiusKm: 3, type: '2BHK', rentMax: 30000 });
  assert.equal(saved.areaName, 'Kharadi, Pune');
  assert.deepEqual(await ok(seeker.post('/me/searches', saved.filters)), saved);
  assert.deepEqual(await ok(seeker.get('/me/searches')), { items: [saved], nextCursor: null });

  assert.deepEqual(await idsIn(other.get('/me/searches')), []);
  await refused(other.delete(`/me/searches/${saved.id}`), 404);
  await ok(seeker.delete(`/me/searches/${saved.id}`));
  assert.deepEqual(await idsIn(seeker.get('/me/searches')), []);

  for (const bad of [{ geohash: 'oops' }, { radiusKm: 500 }, { rentMax: 1, rentMin: 9 }]) {
    const { fields } = await refused(seeker.post('/me/searches', bad), 422);
    assert.deepEqual(Object.keys(fields), [Object.keys(bad)[0]]);
  }
});

test('the limit holds under parallel requests', async () => {
  const seeker = await server.signUp('Sam');
  const { geohash } = emptyPlace();
  const statuses = await statusesOf(
    Array.from({ length: MAX_SAVED_SEARCHES + 2 }, (_, rentMax) =>
      seeker.post('/me/searches', { geohash, rentMax }),
    ),
  );
  assert.deepEqual(statuses, [...Array(MAX_SAVED_SEARCHES).fill(201), 409, 409]);
});

test('a search tells of exactly what running it finds', async () => {
  const { save, post, position } = await scene();
  const watchers = [];
  for (const filters of [
    {},
    { radiusKm: 10 },
    { type: 'flat', rentMax: 25000 },
    { rentMin: 25001, furnishing: 'full' },
    { kind: 'flatmate', genderPref: 'female' },
  ]) {
    const person = await server.signUp('Sam');
    watchers.push({ person, ...(await save(filters, person)) });
  }
  await post({ lat: position.lat - 0.025 });
  await post({ lat: position.lat + 0.02, lon: position.lon + 0.025 });
  await post({ type: 'house', rent: 40000, furnishing: 'full' });
  await post({ kind: 'flatmate', type: 'room', genderPref: 'male' });
  await post({ kind: 'flatmate', type: 'room' });

  const counts = [];
  for (const { person, filters } of watchers) {
    const found = await idsIn(person.get(`/listings?${new URLSearchParams(filters)}`));
    assert.deepEqual(await toldOf(person), found);
    counts.push(found.length);
  }
  assert.deepEqual(counts, [4, 5, 1, 1, 1]);
});

test('a person is told once: with two searches, after an edit, after a pause', async () => {
  const { owner, seeker, save, post } = await scene();
  await save({ type: '2BHK' });
  await save({ geohash: null, rentMin: 26001, rentMax: 26002 });
  const { id } = await post({ rent: 26001 });
  await ok(owner.patch(`/listings/${id}`, { rent: 26002 }));
  await server.jobsDone();
  await ok(owner.post(`/listings/${id}/pause`));
  await ok(owner.post(`/listings/${id}/resume`));
  assert.deepEqual(await toldOf(seeker), [id]);
  assert.equal(server.push.sentTo(seeker.id).filter(isAlert).length, 1);

  const farAway = await post({ ...KHARADI, rent: 26001 });
  assert.deepEqual(await toldOf(seeker), [farAway.id, id]);
});

test('what was live before the search is not news; a newer one that comes into range is', async () => {
  const { owner, seeker, save, post } = await scene();
  const older = await post();
  await save({ rentMax: 25000 });
  const newer = await post({ rent: 28000 });
  assert.deepEqual(await toldOf(seeker), []);

  for (const { id } of [older, newer]) await ok(owner.patch(`/listings/${id}`, { rent: 24000 }));
  assert.deepEqual(await toldOf(seeker), [newer.id]);
});

test('a listing under review is told of only once a moderator passes it', async () => {
  const { seeker, save, post } = await scene();
  await save();
  server.ai.mode = 'flag';
  const { id } = await post();
  server.ai.mode = 'pass';
  assert.deepEqual(await toldOf(seeker), []);
  await ok(server.decide(id, 'approve'));
  assert.deepEqual(await toldOf(seeker), [id]);
});

test("nobody is told of their own listing, across a block, or by a search they've deleted", async () => {
  const { owner, seeker, save, post } = await scene();
  const [blocker, blocked, leaver] = await Promise.all(
    ['Asha', 'Bina', 'Chitra'].map((name) => server.signUp(name)),
  );
  for (const person of [seeker, owner, blocker, blocked]) await save({}, person);
  await ok(leaver.delete(`/me/searches/${(await save({}, leaver)).id}`));
  await ok(blocker.put(`/me/blocks/${owner.id}`));
  await ok(owner.put(`/me/blocks/${blocked.id}`));

  const { id } = await post();
  assert.deepEqual(await toldOf(seeker), [id]);
  for (const person of [owner, blocker, blocked, leaver])
    assert.deepEqual(await toldOf(person), []);
});

test('more searches than one job takes are all told', async () => {
  const { post, position } = await scene();
  const crowd = SEARCHES_PER_JOB + 5;
  await server.db.transaction(async (tx) => {
    const people = await tx.rows(sql`
      insert into users (created_at) select now() from generate_series(1, ${crowd}) returning id`);
    for (const person of people) {
      await server.parts.searches.save(tx, person, {
        geohash: geohashOf(position),
        radiusKm: 1,
        areaName: 'Jalna',
      });
    }
  });
  const { id, ownerId } = await post();
  const told = await server.db.row(sql`
    select count(*), count(distinct user_id) as people from notifications
    where link = ${`/listing/${id}`} and user_id <> ${ownerId}`);
  assert.deepEqual(told, { count: crowd, people: crowd });
});
