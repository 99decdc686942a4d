import { distanceKm, KM_PER_DEGREE } from '../../../rules/geo.js';

// A name that people use beats a post office's, even when the office is a little closer.
const FAMILIAR_NAME_KM = 3;
const CLOSE_KM = 5;
const FARTHEST_KM = 25;

export const nearestWithin = (places, position, radiusKm) => {
  let [nearest, nearestKm] = [undefined, radiusKm];
  for (const place of places) {
    if (Math.abs(place.lat - position.lat) * KM_PER_DEGREE > nearestKm) continue;
    const km = distanceKm(place, position);
    if (km < nearestKm) [nearest, nearestKm] = [place, km];
  }
  return nearest;
};

export const nearestPlace = ({ places, offices }, position) => {
  const localities = places.filter(({ kind }) => kind === 'locality');
  const anyWithin = (km) =>
    nearestWithin(places.concat(offices.around(position, km)), position, km);
  return (
    nearestWithin(localities, position, FAMILIAR_NAME_KM) ??
    nearestWithin(places, position, FAMILIAR_NAME_KM) ??
    anyWithin(CLOSE_KM) ??
    anyWithin(FARTHEST_KM)
  );
};
