import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createRandom } from '../../dev/random.js';
import { blurPosition, distanceKm } from '../../rules/geo.js';
import { pointsWithin } from '../../server/src/estimates/grid.js';
import { tailor } from '../../server/src/estimates/tailor.js';

const FURNISHINGS = ['none', 'semi', 'full'];

/** Draws homes from an invented city whose rents follow a known rule. */
const cityOf = ({ usualRent, sizePower, premiums, noise }) => {
  const random = createRandom(usualRent);
  const fairRent = ({ sqft, furnishing }) =>
    usualRent * (sqft / 800) ** sizePower * premiums[FURNISHINGS.indexOf(furnishing)];
  const draw = (_, index) => {
    const home = {
      km: index / 60,
      sqft: random.int(550, 1150),
      furnishing: random.pick(FURNISHINGS),
    };
    return { ...home, rent: fairRent(home) * Math.exp(noise * (random.next() - random.next())) };
  };
  return { fairRent, homes: (length) => Array.from({ length }, draw) };
};

test('what size and furnishing add is learned from each city, despite wild listings', () => {
  for (const rule of [
    { usualRent: 90_000, sizePower: 1.1, premiums: [0.7, 1, 1.6] },
    { usualRent: 7000, sizePower: 0.2, premiums: [1, 1, 1] },
  ]) {
    const { homes, fairRent } = cityOf({ ...rule, noise: 0.03 });
    const neighbours = homes(120);
    Object.assign(neighbours[10], { rent: 1_000_000 });
    Object.assign(neighbours[11], { sqft: 50_000 });
    Object.assign(neighbours[12], { sqft: null });
    for (const asked of [
      { sqft: 600, furnishing: 'none' },
      { sqft: 1100, furnishing: 'full' },
    ]) {
      const ratio = tailor(asked, neighbours).median / fairRent(asked);
      assert.ok(Math.abs(ratio - 1) < 0.05, `${JSON.stringify(asked)}: ${ratio}`);
    }
  }
});

test('about half of true rents fall inside the band, with a floor area or without', () => {
  const { homes } = cityOf({
    usualRent: 40_000,
    sizePower: 0.8,
    premiums: [0.9, 1, 1.2],
    noise: 0.4,
  });
  const trials = Array.from({ length: 300 }, () => homes(40)).flatMap((neighbours) =>
    homes(10).map((home) => [home, ...neighbours]),
  );
  for (const changes of [{}, { sqft: null }]) {
    const inside = trials.filter(([home, ...neighbours]) => {
      const { low, high } = tailor({ ...home, ...changes }, neighbours);
      return low <= home.rent && home.rent <= high;
    });
    const share = inside.length / trials.length;
    assert.ok(share >= 0.45 && share <= 0.55, `${share} inside`);
  }
});

test('any five neighbours give an ordered range in whole rupees', () => {
  const home = fc.record({
    km: fc.nat(8),
    rent: fc.integer({ min: 500, max: 1_000_000 }),
    sqft: fc.option(fc.integer({ min: 30, max: 50_000 }), { freq: 2 }),
    furnishing: fc.constantFrom(...FURNISHINGS),
  });
  fc.assert(
    fc.property(home, fc.array(home, { minLength: 5 }), (asked, neighbours) => {
      const { low, median, high } = tailor(asked, neighbours);
      return (
        [low, median, high].every(Number.isInteger) && 0 < low && low <= median && median <= high
      );
    }),
    { seed: 5 },
  );
});

test('a circle holds exactly the stored positions that are within its radius', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
  const centres = fc.record({ lat: degrees(7, 37), lon: degrees(69, 97) });
  const offset = degrees(-0.025, 0.025);
  fc.assert(
    fc.property(centres, offset, offset, (centre, north, east) => {
      const stored = blurPosition({ lat: centre.lat + north, lon: centre.lon + east });
      const isHeld = pointsWithin(centre, 2).some(
        ({ lat, lon }) => lat === stored.lat && lon === stored.lon,
      );
      assert.equal(isHeld, distanceKm(centre, stored) <= 2);
    }),
    { seed: 5, numRuns: 500 },
  );
});
