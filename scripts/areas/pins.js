import { distanceKm } from '../../rules/geo.js';
import { nearestWithin } from '../../server/src/areas/nearest.js';
import { namesakesAmong } from './namesakes.js';
import { groupBy, middleOf } from './statistics.js';

const SAME_PLACE_KM = { locality: 5, other: 15 };
const SAME_SORTING_DISTRICT_KM = { locality: 25, other: 80 };
const NEARBY_PIN_KM = 2;

export const distinctPins = (rows) =>
  [...new Set(rows.flatMap(({ pin, pins }) => pins ?? pin ?? []))].sort();
export const sortingDistrictOf = ({ pin }) => pin.slice(0, 3);

const middlesBy = (offices, groupOf) =>
  new Map([...groupBy(offices, groupOf)].map(([group, members]) => [group, middleOf(members)]));

/**
 * Gives a function that finds the offices named after a place. An office whose own point is
 * missing or wrong still counts: its name and PIN code are right.
 */
export const officeFinder = ({ offices, plausible }) => {
  const namesakesOf = namesakesAmong(offices);
  const pinMiddles = middlesBy(plausible, ({ pin }) => pin);
  const districtMiddles = middlesBy(plausible, sortingDistrictOf);

  return (place) => {
    const scale = place.kind === 'locality' ? 'locality' : 'other';
    const isWithin = (point, reach) => point && distanceKm(point, place) <= reach[scale];
    const namesakes = namesakesOf(place).filter(({ state }) => state === place.state);

    const close = namesakes.filter((office) =>
      [office, pinMiddles.get(office.pin)].some((point) => isWithin(point, SAME_PLACE_KM)),
    );
    if (close.length > 0) return close;

    const likely = namesakes.filter(
      (office) =>
        !office.isBranch &&
        isWithin(districtMiddles.get(sortingDistrictOf(office)), SAME_SORTING_DISTRICT_KM),
    );
    return distinctPins(likely).length === 1 ? likely : [];
  };
};

export const withPins = (places, officesOf) =>
  places.map((place) => ({ ...place, pins: distinctPins([place, ...officesOf(place)]) }));

/** Most localities have no office of their name, yet the PIN code next door should find them. */
export const withNearbyPins = (localities, trustedOffices) => {
  const middles = [...middlesBy(trustedOffices, ({ pin }) => pin)];
  return localities.map((locality) => ({
    ...locality,
    nearbyPins: middles
      .filter(([, middle]) => nearestWithin([middle], locality, NEARBY_PIN_KM))
      .map(([pin]) => pin)
      .filter((pin) => !locality.pins.includes(pin))
      .sort(),
  }));
};
