import { boxAround, KM_PER_DEGREE, kmPerDegreeOfLongitude } from '../../../rules/geo.js';
import { raw, sql } from '../core/sql.js';

const KM_PER_LAT = raw(String(KM_PER_DEGREE));

export const circleAround = ({ lat, lon }, radiusKm) => {
  const { south, west, north, east } = boxAround({ lat, lon }, radiusKm);
  const kmPerLon = kmPerDegreeOfLongitude(lat);
  return { south, west, north, east, lat, lon, kmPerLon, radiusSquared: radiusKm ** 2 };
};

/**
 * Records `r` inside a circle. Over a few km a flat map is true to a few metres. The square around
 * it changes nothing, but an index can test it by itself.
 */
export const within = ({ south, west, north, east, lat, lon, kmPerLon, radiusSquared }) => sql`
  r.lat between ${south} and ${north} and r.lon between ${west} and ${east}
  and ((r.lat - ${lat}) * ${KM_PER_LAT}) ^ 2 + ((r.lon - ${lon}) * ${kmPerLon}) ^ 2
    <= ${radiusSquared}`;
