import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  areaKeyOf,
  blurPosition,
  cellsTouching,
  centreOf,
  distanceKm,
  geohashOf,
  isInIndia,
  KM_PER_DEGREE,
  kmPerDegreeOfLongitude,
} from '../../rules/geo.js';
import { forAll } from '../support/forAll.js';

const between = (min, max) => fc.nat(1e6).map((step) => min + ((max - min) * step) / 1e6);
const anyPosition = fc.record({ lat: between(7, 37), lon: between(69, 97) });

const MUMBAI = { lat: 19.076, lon: 72.878 };
const DELHI = { lat: 28.614, lon: 77.209 };

test('distances are great-circle kilometres, and no detour is shorter', () => {
  assert.equal(Math.round(distanceKm(MUMBAI, DELHI)), 1148);
  forAll(
    anyPosition,
    anyPosition,
    anyPosition,
    (from, via, to) => distanceKm(to, from) <= distanceKm(from, via) + distanceKm(via, to) + 1e-6,
  );
});

test('blurring moves a point under 400 m, to a grid that it then stays on', () => {
  assert.deepEqual(blurPosition({ lat: 18.55249, lon: 73.94251 }), { lat: 18.55, lon: 73.945 });
  forAll(anyPosition, (position) => {
    const blurred = blurPosition(position);
    assert.ok(distanceKm(position, blurred) < 0.4);
    assert.deepEqual(blurPosition(blurred), blurred);
  });
});

test('an area key is the start of the geohash, and its centre is close by', () => {
  forAll(anyPosition, (position) => {
    const areaKey = areaKeyOf(position);
    assert.equal(areaKey, geohashOf(position).slice(0, 6));
    assert.ok(distanceKm(centreOf(areaKey), position) < 0.7);
  });
});

test("a circle's cells hold every point out to its edge", () => {
  forAll(anyPosition, between(0.1, 25), between(0, 2 * Math.PI), (centre, radiusKm, bearing) => {
    const cells = cellsTouching(centre, radiusKm);
    return [0, radiusKm / 2, radiusKm].every((km) => {
      const lat = centre.lat + (km * Math.cos(bearing)) / KM_PER_DEGREE;
      const lon = centre.lon + (km * Math.sin(bearing)) / kmPerDegreeOfLongitude(centre.lat);
      return cells.includes(geohashOf({ lat, lon }).slice(0, 5));
    });
  });
});

test('a missing or swapped position is not in India', () => {
  const positions = [DELHI, { lat: 0, lon: 0 }, { lat: DELHI.lon, lon: DELHI.lat }, {}];
  assert.deepEqual(positions.map(isInIndia), [true, false, false, false]);
});
