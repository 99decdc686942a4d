import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { itemBody, postItem } from '../support/items.js';
import { emptyPlace } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const ira = await server.verified('Ira Shah');
const sam = await server.signUp('Sam Dsouza');

const foundAt = ({ geohash }, filters) =>
  idsIn(sam.get(`/items?${new URLSearchParams({ geohash, ...filters })}`));

test('selling needs a verified ID, and a draft waits for it', async () => {
  const nina = await server.signUp('Nina Roy');
  await refused(nina.post('/items', await itemBody(nina)), 403, 'kyc_required');
  const { id, status } = await postItem(server, nina, { draft: true });
  assert.equal(status, 'draft');
  await refused(sam.get(`/items/${id}`), 404);

  await ok(server.decide((await server.submitKyc(nina)).id, 'approve'));
  assert.equal((await ok(nina.post(`/items/${id}/publish`))).status, 'pending_moderation');
  await server.jobsDone();
  const seen = await ok(sam.get(`/items/${id}`));
  assert.deepEqual([seen.status, seen.sellerId], ['active', nina.id]);
  assert.doesNotMatch(JSON.stringify(seen), /Roy|\+91|words/);
});

test('a bad item is refused by its fields', async () => {
  const body = await itemBody(ira, { title: ' ', price: '95,00', category: 'cars', photos: [] });
  assert.deepEqual((await refused(ira.post('/items', body), 422)).fields, {
    photos: 'Add at least 1 photo.',
    category: 'Choose a category.',
    title: 'Say what you are selling.',
    price: 'Enter the price in whole rupees, like 25,000.',
  });
  const { fields } = await refused(sam.get('/items?priceMin=900&priceMax=100'), 422);
  assert.deepEqual(Object.keys(fields), ['priceMax']);
});

test('search by words, category, condition, price and distance', async () => {
  const place = emptyPlace();
  const post = async (changes) => (await postItem(server, ira, { ...place, ...changes })).id;
  const fridge = await post({ price: '₹9,500' });
  const sofa = await post({ title: 'Teak sofa', category: 'furniture', price: 14000 });
  const chair = await post({ title: 'कुर्सी', category: 'furniture', condition: 'fair', price: 0 });
  const farFridge = await post({ lat: place.lat + 0.05 });

  assert.deepEqual(await foundAt(place), [chair, sofa, fridge]);
  assert.deepEqual(await foundAt(place, { q: ' Refrigerators ' }), [fridge]);
  assert.deepEqual(await foundAt(place, { q: 'फ्रिज', radiusKm: 10 }), [farFridge, fridge]);
  assert.deepEqual(await foundAt(place, { q: 'chairs' }), [chair]);
  assert.deepEqual(await foundAt(place, { q: 'teak fridge' }), []);
  assert.deepEqual(await foundAt(place, { q: `%'"{}\\` }), []);
  assert.deepEqual(await foundAt(place, { category: 'furniture' }), [chair, sofa]);
  assert.deepEqual(await foundAt(place, { condition: 'fair' }), [chair]);
  assert.deepEqual(await foundAt(place, { priceMax: 0 }), [chair]);
  assert.deepEqual(await foundAt(place, { priceMin: '9.5k', priceMax: '10,000' }), [fridge]);
  assert.deepEqual(await foundAt(place, { sort: 'price_desc' }), [sofa, fridge, chair]);
});

test('common and rare words page alike, nearby and countrywide', async () => {
  const place = emptyPlace();
  const body = await itemBody(ira, { ...place, title: 'Rosewood harmonium' });
  const oldest = await ok(ira.post('/items', { ...body, description: 'From Miraj.' }));
  await Promise.all(Array.from({ length: 8 }, () => ok(ira.post('/items', body))));
  await server.jobsDone();

  for (const where of [`geohash=${place.geohash}`, '']) {
    assert.deepEqual(await idsIn(sam.get(`/items?q=miraj&${where}`)), [oldest.id]);
    assert.deepEqual(await idsIn(sam.get(`/items?q=sitar&${where}`)), []);
    const path = `/items?q=harmo&limit=8&${where}`;
    const { nextCursor } = await ok(sam.get(path));
    assert.deepEqual(await idsIn(sam.get(`${path}&cursor=${nextCursor}`)), [oldest.id]);
  }
});

test('an edit is moderated again, and is then found by its new words only', async () => {
  const place = emptyPlace();
  const { id } = await postItem(server, ira, place);
  await refused(sam.patch(`/items/${id}`, { price: 1 }), 403, 'not_owner');
  const edited = await ok(ira.patch(`/items/${id}`, { title: 'Bajaj geyser' }));
  assert.deepEqual([edited.status, edited.price], ['pending_moderation', 9500]);
  await server.jobsDone();
  assert.deepEqual(await foundAt(place, { q: 'water heater' }), [id]);
  assert.deepEqual(await foundAt(place, { q: 'fridge' }), []);
});

test('a sold item leaves the market, and returns if the sale falls through', async () => {
  const place = emptyPlace();
  const { id } = await postItem(server, ira, place);
  await refused(sam.post(`/items/${id}/sold`), 403, 'not_owner');
  assert.equal((await ok(ira.post(`/items/${id}/sold`))).status, 'sold');
  assert.deepEqual(await foundAt(place), []);
  await refused(ira.patch(`/items/${id}`, { price: 1 }), 409, 'wrong_state');

  assert.equal((await ok(ira.post(`/items/${id}/relist`))).status, 'active');
  assert.deepEqual(await foundAt(place), [id]);
  await ok(ira.delete(`/items/${id}`));
  assert.deepEqual(await foundAt(place), []);
  assert.ok(!(await idsIn(ira.get('/me/items'))).includes(id));
});

test('selling and relisting skips no review; a removed item shows why, and can be corrected', async () => {
  server.ai.mode = 'flag';
  const { id } = await postItem(server, ira);
  server.ai.mode = 'pass';
  await ok(ira.post(`/items/${id}/sold`));
  await ok(ira.post(`/items/${id}/relist`));
  await server.jobsDone();
  await ok(server.decide(id, 'reject', { note: 'The photo is of another fridge.' }));
  const { status, rejectReason } = await ok(ira.get(`/items/${id}`));
  assert.deepEqual([status, rejectReason], ['removed', 'The photo is of another fridge.']);

  await ok(ira.patch(`/items/${id}`, { photos: [await ira.upload()] }));
  await server.jobsDone();
  assert.equal((await ok(sam.get(`/items/${id}`))).status, 'active');
});

test('the limit of 50 holds under parallel submits, and a sale makes room', async () => {
  const dev = await server.verified('Dev Patil');
  const body = await itemBody(dev, emptyPlace());
  const statuses = await statusesOf(Array.from({ length: 53 }, () => dev.post('/items', body)));
  assert.deepEqual(statuses, [...Array(50).fill(201), 409, 409, 409]);

  const [id] = await idsIn(dev.get('/me/items'));
  await ok(dev.post(`/items/${id}/sold`));
  await ok(dev.post('/items', body));
  await refused(dev.post(`/items/${id}/relist`), 409, 'limit_reached');
});
