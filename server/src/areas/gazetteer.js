import { areaKeyOf, geohashOf, isInIndia } from '../../../rules/geo.js';
import { isCityOrTown, loadAtlas } from './atlas.js';
import { nearestPlace } from './nearest.js';
import { cityNamed, matchPhrase } from './phrases.js';
import { bestPlaces } from './ranking.js';

const DEFAULT_LIMIT = 20;

// Loaded on first use: many processes import this and never search.
let loaded;
const atlas = () => (loaded ??= loadAtlas());

const toArea = ({ name, city, state, lat, lon }) => ({
  name,
  city,
  state,
  lat,
  lon,
  geohash: geohashOf({ lat, lon }),
  areaKey: areaKeyOf({ lat, lon }),
});

/** Localities, towns and villages by name or PIN code. `city`, in any spelling, only ranks. */
export const searchAreas = ({ q, city, limit = DEFAULT_LIMIT }) => {
  const home = city ? cityNamed(atlas(), city) : undefined;
  return bestPlaces(matchPhrase(atlas(), q), { home, limit }).map(toArea);
};

const matchCities = (q) => {
  const matches = matchPhrase(atlas(), q);
  const towns = matches.filter(({ place }) => isCityOrTown(place));
  if (towns.length > 0) return towns;
  // Secunderabad and Panvel are localities here, so whoever lives there is offered their city.
  return matches
    .filter(({ place }) => place.kind === 'locality' || place.kind === 'suburb')
    .map(({ how, place }) => ({ how, place: cityNamed(atlas(), place.city) }));
};

/** Cities and towns, biggest first. With nothing typed, the largest cities. */
export const searchCities = ({ q, limit = DEFAULT_LIMIT } = {}) => {
  const cities = q?.trim()
    ? bestPlaces(matchCities(q), { limit })
    : atlas().places.filter(isCityOrTown).slice(0, limit);
  return cities.map(toArea);
};

/** The area that a position is in, or null when there is none within 25 km. */
export const nearestArea = (position) => {
  const place = isInIndia(position) && nearestPlace(atlas(), position);
  return place ? toArea(place) : null;
};
