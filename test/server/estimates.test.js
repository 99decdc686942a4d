import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { idsIn, ok, refused } from '../support/client.js';
import { emptyPlace, listingBody } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
afterEach(() => {
  server.ai.mode = 'pass';
});
const sam = await server.signUp('Sam Dsouza');

const ask = ({ lat, lon }, changes, person = sam) =>
  person.post('/ai/estimate', {
    areaName: 'Kharadi, Pune',
    lat,
    lon,
    type: '2BHK',
    furnishing: 'semi',
    ...changes,
  });

/** A new landlord's live listings at a place. */
const listAll = async (place, homes) => {
  const owner = await server.landlord('Lata Joshi');
  const body = await listingBody(owner, place);
  const listings = await Promise.all(
    homes.map((home) => ok(owner.post('/listings', { ...body, ...home }))),
  );
  await server.jobsDone();
  return { owner, listings };
};

const atRents = (...rents) => rents.map((rent) => ({ rent }));
const aiCalls = () => server.ai.asked.filter((task) => task === 'estimate').length;

test('quartiles interpolate over live rentals of the very type within a true 2 km', async () => {
  const place = emptyPlace();
  const { owner, listings } = await listAll(place, [
    ...atRents(900_000, 10_000, 20_000, 30_000, 40_000, 50_000),
    { rent: 61_000, lat: place.lat + 0.015, lon: place.lon + 0.01 },
    { rent: 900_000, lat: place.lat + 0.015, lon: place.lon + 0.015 },
    { rent: 900_000, type: 'flat' },
    { rent: 900_000, kind: 'flatmate' },
    { rent: 900_000, draft: true },
  ]);
  assert.equal((await ok(ask(place))).comparables, 7);
  await ok(owner.post(`/listings/${listings[0].id}/pause`));

  const { low, median, high, comparables, lowConfidence } = await ok(ask(place));
  const expected = { low: 22_500, median: 35_000, high: 47_500, comparables: 6 };
  assert.deepEqual({ low, median, high, comparables }, expected);
  assert.deepEqual([lowConfidence, aiCalls()], [false, 0]);

  const rangeAt = (type) => server.parts.estimates.rangeAround({ ...place, kind: 'rental', type });
  assert.deepEqual([await rangeAt('2BHK'), await rangeAt('flat')], [expected, null]);
});

test("under five comparables the range is the AI's, with low confidence", async () => {
  const place = emptyPlace();
  const nothing = await ok(ask(place));
  assert.deepEqual(
    [nothing.comparables, nothing.demand, nothing.littleData, nothing.tailored],
    [0, 'low', true, null],
  );

  await listAll(place, [...atRents(9000, 9000, 9000, 9000), { rent: 9000, lat: place.lat + 0.05 }]);
  const few = await ok(ask(place));
  assert.deepEqual(
    [few.comparables, few.lowConfidence, few.littleData, few.median, few.tailored.median],
    [4, true, false, 22_000, 9000],
  );
});

test('a failed, late or senseless answer from the AI stores nothing', async (t) => {
  const nina = await server.signUp('Nina Roy');
  const messageNow = async () => (await refused(ask(emptyPlace(), {}, nina), 503)).message;
  for (server.ai.mode of ['error', 'hang']) {
    assert.equal(await messageNow(), "Couldn't generate, try again");
  }
  t.mock.method(server.ai, 'complete', async () => ({ low: 9000, median: 8000, high: 7000 }));
  assert.equal(await messageNow(), "Couldn't generate, try again");
  assert.deepEqual(await idsIn(nina.get('/me/estimates')), []);
});

test('each estimate is stored for its asker alone, with a blurred position', async () => {
  const ira = await server.signUp('Ira Shah');
  const home = { lat: 18.55123, lon: 73.94234 };
  const { fields } = await refused(ask(home, { type: 'palace', sqft: 'big', lat: 0 }, ira), 422);
  assert.deepEqual(Object.keys(fields), ['lat', 'type', 'sqft']);

  const first = await ok(ask(home, { sqft: '1,200', type: '2bhk' }, ira));
  const second = await ok(ask(home, { sqft: '' }, ira));
  assert.deepEqual([first.sqft, first.lat, first.lon, second.sqft], [1200, 18.55, 73.94, null]);
  assert.deepEqual((await ok(ira.get('/me/estimates'))).items, [second, first]);
  assert.ok(!(await idsIn(sam.get('/me/estimates'))).includes(first.id));
});

test('demand follows the threads of 30 days, and comparables the listings of 90', async () => {
  const [place, elsewhere] = [emptyPlace(), emptyPlace()];
  const { owner, listings } = await listAll(place, [{}, elsewhere]);
  const path = `/listings/${listings[0].id}`;
  const demandAt = async (where) => (await ok(ask(where))).demand;

  const demands = [];
  for (let asked = 0; asked < 6; asked += 1) {
    const seeker = await server.signUp('Ravi Rao');
    await ok(seeker.post('/threads', { contextType: 'listing', contextId: listings[0].id }));
    demands.push(await demandAt(place));
  }
  assert.deepEqual(demands, ['low', 'medium', 'medium', 'medium', 'medium', 'high']);

  await ok(owner.patch(path, elsewhere));
  await server.jobsDone();
  assert.deepEqual([await demandAt(place), await demandAt(elsewhere)], ['low', 'medium']);
  await ok(owner.post(`${path}/pause`));
  assert.equal(await demandAt(elsewhere), 'low');
  await ok(owner.post(`${path}/resume`));

  const afterDays = async (days) => {
    await server.advance(days * DAY);
    const { demand, comparables } = await ok(ask(elsewhere));
    return [demand, comparables];
  };
  assert.deepEqual(await afterDays(29), ['medium', 2]);
  assert.deepEqual(await afterDays(2), ['low', 2]);
  for (const { id } of listings) await ok(owner.post(`/listings/${id}/confirm`));
  assert.deepEqual(await afterDays(58), ['low', 2]);
  assert.deepEqual(await afterDays(2), ['low', 0]);
});

test('a repeated Idempotency-Key gives the first estimate without asking the AI again', async () => {
  const home = { ...emptyPlace(), areaName: 'Kharadi, Pune', type: 'PG', furnishing: 'full' };
  const send = () => ok(sam.post('/ai/estimate', home, { 'idempotency-key': 'form-1' }));
  const first = await send();
  server.ai.mode = 'error';
  assert.deepEqual(await send(), first);
});
