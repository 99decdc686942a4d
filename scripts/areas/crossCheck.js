import { distanceKm } from '../../rules/geo.js';
import { nearestWithin } from '../../server/src/areas/nearest.js';
import { isBackedByPeers } from './doubts.js';
import { namesakesAmong } from './namesakes.js';
import { groupBy, median, shareOf } from './statistics.js';

// Farther off, a namesake is taken for another place.
const SAME_METRO_KM = 30;
const AGREES_KM = 3;
const DISAGREES_KM = 5;

const pairUp = (labelled, witnesses) => {
  const namesakesOf = namesakesAmong(witnesses);
  return labelled.flatMap((place) => {
    const witness = nearestWithin(namesakesOf(place), place, SAME_METRO_KM);
    return witness ? { place, witness, km: distanceKm(place, witness) } : [];
  });
};

const percent = (share) => `${(share * 100).toFixed(1)}%`;

const figuresOf = (pairs) => ({
  compared: pairs.length,
  'median km': Number(median(pairs.map(({ km }) => km)).toFixed(2)),
  [`within ${AGREES_KM} km`]: percent(shareOf(pairs, ({ km }) => km <= AGREES_KM)),
  [`over ${DISAGREES_KM} km`]: percent(shareOf(pairs, ({ km }) => km > DISAGREES_KM)),
});

const describe = ({ place, witness, km }) =>
  `${place.name}, ${place.city}: ${km.toFixed(1)} km from ${witness.pin ?? 'GeoNames'} ` +
  `at ${witness.lat.toFixed(3)},${witness.lon.toFixed(3)}`;

/** Compares each labelled place with its nearest namesake in the public data. */
export const crossCheck = ({ cities, localities, plausible, geoNamesTowns }) => {
  const byPin = groupBy(plausible, ({ pin }) => pin);
  const backed = plausible.filter((office) => isBackedByPeers(office, byPin.get(office.pin)));
  const strong = {
    'localities, postal points backed by peers': pairUp(localities, backed),
    'localities, GeoNames': pairUp(localities, geoNamesTowns),
    'cities, GeoNames': pairUp(cities, geoNamesTowns),
  };
  const all = { 'localities, plausible postal points': pairUp(localities, plausible), ...strong };

  return {
    figures: Object.fromEntries(
      Object.entries(all).map(([name, pairs]) => [name, figuresOf(pairs)]),
    ),
    disagreements: Object.values(strong)
      .flat()
      .filter(({ km }) => km > AGREES_KM)
      .map(describe),
  };
};
