import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createRandom } from '../../dev/random.js';
import { centreOf, distanceKm } from '../../rules/geo.js';
import { idsIn, ok, refused } from '../support/client.js';
import { emptyPlace, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const seeker = await server.signUp('Sam Dsouza');

/** A landlord's listings, oldest first, in a place of their own. */
const neighbourhood = async (variants) => {
  const { geohash, ...position } = emptyPlace();
  const owner = await server.landlord('Lata Joshi');
  const listings = [];
  for (const variant of variants(position)) {
    listings.push(await postListing(server, owner, { ...position, ...variant }));
  }
  const search = (query = '') => seeker.get(`/listings?geohash=${geohash}&${query}`);
  const found = async (query) =>
    (await idsIn(search(query))).map((id) => listings.findIndex((listing) => listing.id === id));
  return { owner, listings, geohash, search, found };
};

test('filters and sorts', async () => {
  const { found } = await neighbourhood(() => [
    { type: '1RK', rent: 9000, furnishing: 'none' },
    { type: '3BHK+', rent: 45000, furnishing: 'full' },
    { type: 'house', rent: 30000 },
    { type: 'PG', rent: 7000, genderPref: 'female' },
    { kind: 'flatmate', type: 'room', rent: 11000, genderPref: 'male' },
    { kind: 'flatmate', type: 'room', rent: 12000 },
  ]);
  assert.deepEqual(await found('kind=&type=&rentMin='), [5, 4, 3, 2, 1, 0]);
  assert.deepEqual(await found('kind=rental&sort=rent_asc'), [3, 0, 2, 1]);
  assert.deepEqual(await found('sort=rent_desc&limit=2'), [1, 2]);
  assert.deepEqual(await found('type=flat'), [1, 0]);
  assert.deepEqual(await found('type=3BHK%2B'), [1]);
  assert.deepEqual(await found('type=3BHK+'), [1]);
  assert.deepEqual(await found('rentMin=9,000&rentMax=11k'), [4, 0]);
  assert.deepEqual(await found('furnishing=full'), [1]);
  assert.deepEqual(await found('kind=flatmate&genderPref=female'), [5]);
  assert.deepEqual(await found('type=PG&genderPref=female'), [3]);
  assert.deepEqual(await found('type=PG&genderPref=male'), []);
});

test('a search is a true circle, across geohash borders', async () => {
  const random = createRandom(7);
  const near = (degrees) => degrees + (random.next() - 0.5) * 0.12;
  const { listings, geohash, found } = await neighbourhood(({ lat, lon }) =>
    Array.from({ length: 20 }, () => ({ lat: near(lat), lon: near(lon) })),
  );
  assert.ok(new Set(listings.map((listing) => listing.geohash.slice(0, 5))).size >= 4);

  for (const radiusKm of [3, 5, 7, 10]) {
    const inside = [...listings.keys()].filter(
      (index) => distanceKm(centreOf(geohash), listings[index]) <= radiusKm,
    );
    assert.deepEqual(await found(`radiusKm=${radiusKm}`), inside.reverse());
  }
});

for (const sort of ['newest', 'rent_asc', 'rent_desc']) {
  test(`paging by ${sort} has no repeat or gap when listings are added or edited`, async () => {
    const { owner, listings, search } = await neighbourhood(() =>
      [10, 20, 20, 20, 30, 40].map((thousands) => ({ rent: thousands * 1000 })),
    );
    const { items: expected } = await ok(search(`sort=${sort}`));
    let page = await ok(search(`sort=${sort}&limit=2`));
    const seen = [...page.items];

    const [first, last] = [expected[0], expected.at(-1)];
    await ok(owner.patch(`/listings/${first.id}`, { rent: 25000 }));
    await ok(owner.patch(`/listings/${last.id}`, { rent: first.rent }));
    const { lat, lon } = listings[0];
    await postListing(server, owner, { lat, lon, rent: first.rent });

    while (page.nextCursor) {
      page = await ok(search(`sort=${sort}&limit=2&cursor=${page.nextCursor}`));
      seen.push(...page.items);
    }
    assert.deepEqual(
      seen.map(({ id }) => id),
      expected.map(({ id }) => id),
    );
  });
}

test('a bad search is refused by its field', async () => {
  const fieldAtFault = async (query) =>
    Object.keys((await refused(seeker.get(`/listings?${query}`), 422)).fields).join();
  assert.equal(await fieldAtFault('geohash=oops'), 'geohash');
  assert.equal(await fieldAtFault('radiusKm=500'), 'radiusKm');
  assert.equal(await fieldAtFault('cursor=nonsense'), 'cursor');
  assert.equal(await fieldAtFault('limit=51'), 'limit');
  assert.equal(await fieldAtFault('rentMin=9000&rentMax=100'), 'rentMax');
});

test('saved listings show while they are live', async () => {
  const { owner, listings } = await neighbourhood(() => [{}, {}]);
  const [older, newer] = listings.map(({ id }) => id);
  for (const id of [newer, older, older]) await ok(seeker.put(`/me/saved/${id}`));
  assert.deepEqual(await idsIn(seeker.get('/me/saved')), [older, newer]);

  await ok(owner.post(`/listings/${newer}/pause`));
  assert.deepEqual(await ok(seeker.get('/me/saved-ids')), { ids: [older] });
  await refused(seeker.put(`/me/saved/${newer}`), 404);
  await ok(seeker.delete(`/me/saved/${older}`));
  assert.deepEqual(await idsIn(seeker.get('/me/saved')), []);
});

test("a block hides the blocked person's listings from the blocker", async () => {
  const { owner, listings, found } = await neighbourhood(() => [{}]);
  assert.deepEqual(await found(), [0]);

  await ok(seeker.put(`/me/blocks/${owner.id}`));
  assert.deepEqual(await found(), []);
  await refused(seeker.get(`/listings/${listings[0].id}`), 404);
  assert.deepEqual(await idsIn(seeker.get('/me/blocks')), [owner.id]);

  await ok(seeker.delete(`/me/blocks/${owner.id}`));
  assert.deepEqual(await found(), [0]);
});
