import { KM_PER_DEGREE, kmPerDegreeOfLongitude } from '../../../rules/geo.js';
import { keyOf } from './names.js';

// There are too many post offices to hold as objects. They stay as sorted lines in one buffer:
//   name <tab> region <tab> #PIN <tab> @lat <tab> lon
// A name is found by bisection. # and @ let a byte search find a PIN or a band of latitude.
const NEWLINE = 0x0a;
const BANDS_PER_DEGREE = 10;
const LONGITUDE_BYTES = '77.000'.length;

export const packOffices = (offices, regionIdOf) =>
  offices
    .map((office) => ({ ...office, key: keyOf(office.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map((office) => {
      const { name, pin, lat, lon } = office;
      return `${name}\t${regionIdOf(office)}\t#${pin}\t@${lat.toFixed(3)}\t${lon.toFixed(3)}\n`;
    })
    .join('');

export const openOfficeTable = (bytes, regions) => {
  const lineStart = (at) => (at === 0 ? 0 : bytes.lastIndexOf(NEWLINE, at - 1) + 1);
  const lineEnd = (at) => bytes.indexOf(NEWLINE, at);

  const officeAt = (at) => {
    const line = bytes.toString('utf8', lineStart(at), lineEnd(at));
    const [name, regionId, , lat, lon] = line.split('\t');
    const [city, state] = regions[Number(regionId)];
    return { kind: 'office', name, city, state, lat: Number(lat.slice(1)), lon: Number(lon) };
  };

  const longitudeAt = (at) => {
    const end = lineEnd(at);
    return Number(bytes.toString('latin1', end - LONGITUDE_BYTES, end));
  };

  const firstLineFrom = (key) => {
    let [low, high] = [0, bytes.length];
    while (low < high) {
      const middle = lineStart((low + high) >>> 1);
      if (keyOf(officeAt(middle).name) < key) low = lineEnd(middle) + 1;
      else high = middle;
    }
    return low;
  };

  const between = (fromKey, toKey) => {
    const found = [];
    const end = firstLineFrom(toKey);
    for (let at = firstLineFrom(fromKey); at < end; at = lineEnd(at) + 1) found.push(officeAt(at));
    return found;
  };

  const offsetsOf = (text) => {
    const needle = Buffer.from(text);
    const found = [];
    for (let at = bytes.indexOf(needle); at >= 0; at = bytes.indexOf(needle, at + 1))
      found.push(at);
    return found;
  };

  return {
    named: (key) => between(key, `${key}\0`),
    continuing: (key) => between(`${key}\0`, `${key}\uffff`),
    withPinPrefix: (digits) => offsetsOf(`#${digits}`).map(officeAt),

    /** Every office in a box that holds the circle. */
    around: ({ lat, lon }, radiusKm) => {
      const bandAt = (km) => Math.floor((lat + km / KM_PER_DEGREE) * BANDS_PER_DEGREE);
      const lonSpan = radiusKm / kmPerDegreeOfLongitude(lat);
      const south = bandAt(-radiusKm);
      return Array.from({ length: bandAt(radiusKm) - south + 1 }, (_, step) => south + step)
        .flatMap((band) => offsetsOf(`@${(band / BANDS_PER_DEGREE).toFixed(1)}`))
        .filter((at) => Math.abs(longitudeAt(at) - lon) <= lonSpan)
        .map(officeAt);
    },
  };
};
