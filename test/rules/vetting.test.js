import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { listingQuery } from '../../rules/listings.js';
import {
  fingerprintOf,
  isSamePicture,
  keysOf,
  keysToTry,
  SKETCH_SIDE,
} from '../../rules/vetting/fingerprint.js';
import { findingsInWords, findingsOn } from '../../rules/vetting/index.js';
import { anyText, forAll } from '../support/forAll.js';

const LABELLED = readFileSync(new URL('../fixtures/vetting.txt', import.meta.url), 'utf8')
  .split('\n[')
  .slice(1)
  .map((section) => section.trim().split(/\]?\n/));

// Money that is asked for before a visit is an advance, whichever of the two rules finds it.
const labelOf = (text) =>
  findingsInWords('listing', text)
    .map(({ code }) => (code === 'scam_pattern' ? 'advance' : code))
    .join() || 'honest';

for (const [label, ...lines] of LABELLED) {
  test(`lines labelled ${label} are read so`, () => {
    assert.deepEqual(
      lines.filter((line) => labelOf(line) !== label),
      [],
    );
  });
}

test('a finding quotes its own sentence, whatever surrounds it', () => {
  forAll(anyText, anyText, (before, after) => {
    const found = findingsInWords('listing', `${before}\nOnly Hindus, please\n${after}`);
    assert.equal(found.find(({ code }) => code === 'exclusion').quote, 'Only Hindus, please');
  });
});

test('an item is not read for brokerage', () => {
  assert.deepEqual(findingsInWords('item', '7th Pay Commission guide, 2 volumes'), []);
});

test('a rent is low only under half of the median', () => {
  const known = { copies: [], range: { median: 30_000 }, confirmed: { phones: [], upiIds: [] } };
  assert.equal(findingsOn('listing', { rent: 14_999 }, known)[0].code, 'low_rent');
  assert.deepEqual(findingsOn('listing', { rent: 15_000 }, known), []);
});

const sketch = (greyAt) =>
  Uint8Array.from({ length: SKETCH_SIDE ** 2 }, (_, at) =>
    greyAt(at % SKETCH_SIDE, Math.floor(at / SKETCH_SIDE)),
  );
const anyTiles = fc.noBias(fc.uint8Array({ minLength: 256, maxLength: 256, max: 200 }));
const tiled = (tiles) => (x, y) => tiles[Math.floor(y / 3) * 16 + Math.floor(x / 3)];

test('a mirrored, faded, speckled copy is found under its keys, and another picture is not', () => {
  forAll(anyTiles, anyTiles, (tiles, otherTiles) => {
    const [print, copy, other] = [
      tiled(tiles),
      (x, y) => tiled(tiles)(SKETCH_SIDE - 1 - x, y) * 0.8 + 30 + ((x * y) % 5),
      tiled(otherTiles),
    ].map((greyAt) => fingerprintOf(sketch(greyAt)));
    assert.ok(isSamePicture(copy, print));
    assert.ok(keysOf(print).some((key) => keysToTry(copy).includes(key)));
    assert.ok(!isSamePicture(other, print));
  });
});

test('flat colours, fades and two-tone pictures have no fingerprint', () => {
  for (const greyAt of [
    () => 0,
    () => 255,
    (x) => x * 5,
    (x, y) => 2 * x + 3 * y,
    (x, y) => (y < 20 ? 40 : 200),
  ]) {
    assert.equal(fingerprintOf(sketch(greyAt)), null);
  }
});

test('the verified filter is on only when it is true', () => {
  const read = (propertyVerified) => listingQuery.parse({ propertyVerified }).propertyVerified;
  assert.deepEqual([true, ' True ', false, 'false', ''].map(read), [true, true, null, null, null]);
  assert.throws(() => read('maybe'), /true or false/);
});
