import {
  distanceKm,
  KM_PER_DEGREE,
  kmPerDegreeOfLongitude,
  STEPS_PER_DEGREE,
} from '../../../rules/geo.js';

const stepsAround = (degrees, span) => {
  const first = Math.floor((degrees - span) * STEPS_PER_DEGREE);
  const last = Math.ceil((degrees + span) * STEPS_PER_DEGREE);
  return Array.from({ length: last - first + 1 }, (_, step) => (first + step) / STEPS_PER_DEGREE);
};

/** Every position that a listing can have within a circle, as `{lat, lon, km}`, nearest first. */
export const pointsWithin = (centre, radiusKm) => {
  const lons = stepsAround(centre.lon, radiusKm / kmPerDegreeOfLongitude(centre.lat));
  const points = [];
  for (const lat of stepsAround(centre.lat, radiusKm / KM_PER_DEGREE)) {
    for (const lon of lons) {
      const km = distanceKm(centre, { lat, lon });
      if (km <= radiusKm) points.push({ lat, lon, km });
    }
  }
  return points.sort((a, b) => a.km - b.km);
};
