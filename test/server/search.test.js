import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createRandom } from '../../dev/random.js';
import { blurPosition, centreOf, distanceKm, geohashOf } from '../../rules/geo.js';
import { itemReply } from '../../rules/items.js';
import { listingReply } from '../../rules/listings.js';
import { pageOf } from '../../rules/paging.js';
import { MINUTE, shifted } from '../../rules/time.js';
import { queriesFor } from '../../server/src/publishing/queries.js';
import { ok } from '../support/client.js';
import { postItem } from '../support/items.js';
import { emptyPlace, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const seeker = await server.signUp('Sam Dsouza');

// More homes than one person may post, many with the same rent or time, some outside the circle.
const { geohash, ...centre } = emptyPlace();
const first = await postListing(server, await server.landlord('Lata Joshi'), centre);
const random = createRandom('search');
const homes = [first];
while (homes.length < 400) {
  const { ownerId, kind, deposit, furnishing, areaName, amenities, photos, description } = first;
  const near = (degrees) => degrees + (random.next() - 0.5) * 0.06;
  const position = blurPosition({ lat: near(centre.lat), lon: near(centre.lon) });
  const home = await queriesFor('listings').insert(server.db, {
    ...{ ownerId, kind, deposit, furnishing, areaName, amenities, photos, description },
    ...position,
    geohash: geohashOf(position),
    type: random.pick(['1BHK', '2BHK']),
    rent: random.int(10, 40) * 1000,
    status: 'active',
    approvedVersion: 1,
    createdAt: shifted(first.createdAt, -random.int(1, 100) * MINUTE),
    updatedAt: first.createdAt,
  });
  homes.push(home);
}

const everyPageOf = async (filters) => {
  const path = `/listings?${new URLSearchParams({ geohash, limit: 30, ...filters })}`;
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(seeker.get(`${path}&cursor=${cursor}`));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
};

const ascendingBy = (field) => (a, b) =>
  (a[field] === b[field] ? a.id > b.id : a[field] > b[field]) ? 1 : -1;

const RANGES = [
  ['none', { rentMax: 900 }, [0, 0]],
  ['a few', { rentMin: 20_000, rentMax: 21_000, limit: 7 }, [8, 39]],
  ['two pages', { rentMin: 20_000, rentMax: 25_000 }, [41, 60]],
  ['many', { rentMin: 12_000, rentMax: 38_000 }, [101, 399]],
  ['many of one type', { rentMin: 11_000, type: '2BHK' }, [101, 399]],
  ['many in a wide circle', { rentMin: 11_000, radiusKm: 12, limit: 20 }, [301, 399]],
];

for (const [amount, filters, [fewest, most]] of RANGES) {
  test(`a rent range that holds ${amount} gives each home once, in every order`, async () => {
    const { rentMin = 0, rentMax = Infinity, type, radiusKm = 3 } = filters;
    const matches = homes
      .filter((home) => distanceKm(centreOf(geohash), home) <= radiusKm)
      .filter((home) => home.rent >= rentMin && home.rent <= rentMax)
      .filter((home) => !type || home.type === type);
    assert.ok(matches.length >= fewest && matches.length <= most, `${matches.length} match`);
    const idsBy = (field) => matches.toSorted(ascendingBy(field)).map(({ id }) => id);

    assert.deepEqual(await everyPageOf(filters), idsBy('createdAt').reverse());
    assert.deepEqual(await everyPageOf({ ...filters, sort: 'rent_asc' }), idsBy('rent'));
    assert.deepEqual(await everyPageOf({ ...filters, sort: 'rent_desc' }), idsBy('rent').reverse());
  });
}

test('a search shows a home exactly as its own page does', async () => {
  const { items } = await ok(seeker.get(`/listings?geohash=${geohash}&limit=1`));
  assert.deepEqual(items, [await ok(seeker.get(`/listings/${first.id}`))]);
});

test('a page, which PostgreSQL writes, holds what its schema lists and nothing else', async () => {
  const place = emptyPlace();
  const description = 'A "quiet" lane \\ near the park.\nहवादार कमरा 🏠';
  const owner = await server.landlord("Maria D'Souza");
  const shared = { kind: 'flatmate', type: 'PG', sharing: 'double', habits: { food: 'veg' } };
  const extras = { address: '4 Hill Road', sqft: 600, availableFrom: '2030-01-31' };
  await postListing(server, owner, { ...place, description, ...shared, ...extras });
  await postItem(server, owner, { ...place, description });

  for (const [path, schema] of Object.entries({ listings: listingReply, items: itemReply })) {
    const page = await ok(seeker.get(`/${path}?geohash=${place.geohash}`));
    assert.equal(page.items[0].description, description);
    assert.deepEqual(page.items, [await ok(seeker.get(`/${path}/${page.items[0].id}`))]);
    for (const reply of [page, await ok(owner.get(`/${path}`))]) {
      assert.deepEqual(reply, pageOf(schema).parse(reply));
    }
  }
});
