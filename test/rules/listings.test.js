import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  KINDS,
  listingInput,
  listingQuery,
  listingTitle,
  TYPES,
  typesMatching,
} from '../../rules/listings.js';
import { forAll } from '../support/forAll.js';
import { listingBody } from '../support/listings.js';

const photo = (index) => `/media/00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const photos = (length) => Array.from({ length }, (_, index) => photo(index));
const FLAT = await listingBody(null, { photos: photos(1) });

const faultsIn = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path }) => path[0]) ?? [];
const faultsWith = (changes) => faultsIn(listingInput, { ...FLAT, ...changes }).join();

test('rent is ₹500 to ₹10,00,000, and there are 1 to 10 photos', () => {
  const rents = [499, '₹500', '10 lakh', '10,00,001'].map((rent) => faultsWith({ rent }));
  assert.deepEqual(rents, ['rent', '', '', 'rent']);
  const albums = [0, 1, 10, 11].map((count) => faultsWith({ photos: photos(count) }));
  assert.deepEqual(albums, ['photos', '', '', 'photos']);
});

test('a room is for flatmate listings only', () => {
  assert.equal(faultsWith({ type: 'room' }), 'type');
  assert.equal(faultsWith({ type: 'room', kind: 'flatmate' }), '');
});

test('answers that do not suit the type are dropped, and what the form sends stays as it is', () => {
  const anyHome = fc
    .record({
      kind: fc.constantFrom(...Object.keys(KINDS)),
      type: fc.constantFrom(...Object.keys(TYPES)),
    })
    .filter(({ kind, type }) => kind === 'flatmate' || type !== 'room');

  forAll(anyHome, (home) => {
    const sent = listingInput.parse({ ...FLAT, ...home, genderPref: 'Female', meals: 'all' });
    const isPg = home.type === 'PG';
    assert.equal(sent.genderPref, isPg || home.kind === 'flatmate' ? 'female' : null);
    assert.equal(sent.meals, isPg ? 'all' : null);
    assert.deepEqual(listingInput.parse(sent), sent);
  });
});

test('a search for a flat finds 1RK and the BHKs, and any other type only itself', () => {
  assert.deepEqual(typesMatching('flat').sort(), ['1BHK', '1RK', '2BHK', '3BHK+', 'flat']);
  assert.deepEqual(typesMatching('2BHK'), ['2BHK']);
});

test('filters are read as a query string gives them', () => {
  const { type, rentMin, kind, sort } = listingQuery.parse({
    type: '3BHK ',
    rentMin: '15k',
    kind: '',
  });
  assert.deepEqual([type, rentMin, kind, sort], ['3BHK+', 15000, null, 'newest']);
  assert.deepEqual(faultsIn(listingQuery, { rentMin: '20000', rentMax: '9000' }), ['rentMax']);
});

test('a title names the home and its locality', () => {
  const titleOf = (changes) => listingTitle({ ...FLAT, ...changes });
  assert.equal(titleOf({}), '2 BHK in Kharadi');
  assert.equal(titleOf({ kind: 'flatmate', type: 'house' }), 'Share a house in Kharadi');
  assert.equal(titleOf({ kind: 'flatmate', type: 'room' }), 'Room in Kharadi');
});
