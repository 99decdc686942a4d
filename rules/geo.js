import ngeohash from 'ngeohash';

export const INDIA_BOUNDS = { south: 6, north: 37.5, west: 68, east: 97.5 };
export const KM_PER_DEGREE = 111.195;

export const STEPS_PER_DEGREE = 200;
const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Rounds to 0.005°, about 500 m, so that nothing stored reveals a home's exact point. */
export const blurPosition = ({ lat, lon }) => ({
  lat: Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  lon: Math.round(lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
});

export const geohashOf = ({ lat, lon }) => ngeohash.encode(lat, lon, 7);

/** The cell, about 1.2 × 0.6 km, that safety reports and posts belong to. */
export const areaKeyOf = ({ lat, lon }) => ngeohash.encode(lat, lon, 6);

export const centreOf = (geohash) => {
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lon: longitude };
};

export const kmPerDegreeOfLongitude = (lat) => KM_PER_DEGREE * Math.cos(toRadians(lat));

export const distanceKm = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return (2 * Math.asin(Math.sqrt(haversine)) * 180 * KM_PER_DEGREE) / Math.PI;
};

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

// A little slack: a cell too many costs a look-up, a cell too few loses results.
const SLACK = 1.01;

/** The square that holds a circle. */
export const boxAround = ({ lat, lon }, radiusKm) => {
  const latSpan = (radiusKm * SLACK) / KM_PER_DEGREE;
  const lonSpan = (radiusKm * SLACK) / kmPerDegreeOfLongitude(lat);
  return { south: lat - latSpan, west: lon - lonSpan, north: lat + latSpan, east: lon + lonSpan };
};

// A 5-character geohash is this many degrees wide and high.
const CELL = 180 / 2 ** 12;
const cellEdgeBelow = (degrees) => Math.floor(degrees / CELL) * CELL;

/** The 5-character geohash cells, about 5 km wide, that a circle touches, the nearest first. */
export const cellsTouching = (centre, radiusKm) => {
  const box = boxAround(centre, radiusKm);
  const kmPerLon = kmPerDegreeOfLongitude(centre.lat);
  const cells = [];
  for (let south = cellEdgeBelow(box.south); south <= box.north; south += CELL) {
    for (let west = cellEdgeBelow(box.west); west <= box.east; west += CELL) {
      const up = (clamp(centre.lat, south, south + CELL) - centre.lat) * KM_PER_DEGREE;
      const across = (clamp(centre.lon, west, west + CELL) - centre.lon) * kmPerLon;
      const km = Math.sqrt(up ** 2 + across ** 2);
      if (km <= radiusKm * SLACK) cells.push({ south, west, km });
    }
  }
  return cells
    .sort((a, b) => a.km - b.km)
    .map(({ south, west }) => ngeohash.encode(south + CELL / 2, west + CELL / 2, 5));
};

export const isInIndia = ({ lat, lon }) =>
  lat >= INDIA_BOUNDS.south &&
  lat <= INDIA_BOUNDS.north &&
  lon >= INDIA_BOUNDS.west &&
  lon <= INDIA_BOUNDS.east;

export const touchesIndia = (geohash) => {
  const [south, west, north, east] = ngeohash.decode_bbox(geohash);
  return isInIndia({
    lat: clamp(INDIA_BOUNDS.south, south, north),
    lon: clamp(INDIA_BOUNDS.west, west, east),
  });
};
