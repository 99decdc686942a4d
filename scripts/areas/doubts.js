import { distanceKm, isInIndia } from '../../rules/geo.js';
import { nearestWithin } from '../../server/src/areas/nearest.js';
import { sortingDistrictOf } from './pins.js';
import { groupBy, median, middleOf, shareOf } from './statistics.js';

const MOST_OFFICES_AT_A_POINT = 2;
const DISTRICT_REACH = { leastKm: 40, spreads: 3.5 };
const PIN_REACH = { leastKm: 10, spreads: 3, mostKm: 30 };
const METRO_KM = 4;
const WITNESS_KM = 2.5;

const keepByGroup = (offices, groupOf, keep) =>
  [...groupBy(offices, groupOf).values()].flatMap(keep);

const isRound = (degrees) => Number(degrees.toFixed(1)) === degrees;
const pointOf = ({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`;
const pinOf = ({ pin }) => pin;
const districtOf = ({ district, state }) => `${district}|${state}`;

const withoutStrays =
  ({ leastKm, spreads, mostKm = Infinity }) =>
  (group) => {
    // Of two points that disagree, nothing says which is right.
    if (group.length === 2) return distanceKm(...group) <= mostKm ? group : [];
    const middle = middleOf(group);
    const spreadKm = median(group.map((office) => distanceKm(office, middle)));
    const reachKm = Math.min(Math.max(leastKm, spreads * spreadKm), mostKm);
    return group.filter((office) => distanceKm(office, middle) <= reachKm);
  };

const SIEVES = {
  'missing or outside India': (offices) => offices.filter(isInIndia),
  'rounded to a tenth of a degree': (offices) =>
    offices.filter(({ lat, lon }) => !(isRound(lat) && isRound(lon))),
  'shared by three or more offices': (offices) =>
    keepByGroup(offices, pointOf, (group) => (group.length > MOST_OFFICES_AT_A_POINT ? [] : group)),
  'far from the rest of the district': (offices) =>
    keepByGroup(offices, districtOf, withoutStrays(DISTRICT_REACH)),
  'far from the rest of the PIN code': (offices) =>
    keepByGroup(offices, pinOf, withoutStrays(PIN_REACH)),
};

/** The offices whose points look right on the postal data's own evidence. */
export const siftOffices = (offices) => {
  const dropped = {};
  let plausible = offices;
  for (const [reason, sieve] of Object.entries(SIEVES)) {
    const kept = sieve(plausible);
    dropped[reason] = plausible.length - kept.length;
    plausible = kept;
  }
  return { plausible, dropped };
};

/** Whether at least half of the PIN's other points lie close by. */
export const isBackedByPeers = (office, officesOfPin) => {
  const peers = officesOfPin.filter((peer) => pointOf(peer) !== pointOf(office));
  return shareOf(peers, (peer) => distanceKm(peer, office) <= WITNESS_KM) >= 0.5;
};

/** The labelled locality that puts a point inside a metro, if there is one. */
export const metroLocalityAt = (localities, point) => nearestWithin(localities, point, METRO_KM);

/**
 * In a metro a few kilometres is another neighbourhood, so a point there needs a witness:
 * a labelled locality of its PIN code or, where there is none, the PIN code's other offices.
 */
export const withoutMetroDoubts = (offices, localities) =>
  keepByGroup(offices, sortingDistrictOf, (district) => {
    const isInMetro = (office) => metroLocalityAt(localities, office);
    // This catches a city office whose point has strayed into the countryside.
    const isMetroDistrict = shareOf(district, isInMetro) >= 0.5;

    return keepByGroup(district, pinOf, (group) => {
      const witnesses = localities.filter(({ pins }) => pins.includes(group[0].pin));
      return group.filter((office) => {
        const isUrban = isInMetro(office) || (isMetroDistrict && !office.isBranch);
        return witnesses.length > 0
          ? nearestWithin(witnesses, office, isUrban ? WITNESS_KM : PIN_REACH.leastKm)
          : !isUrban || isBackedByPeers(office, group);
      });
    });
  });
