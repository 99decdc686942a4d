import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { openOfficeTable, packOffices } from './officeTable.js';

// Gzipped text: one line of JSON for the cities, towns and localities, then the office table.
const BUNDLE = new URL('../../data/areas.txt.gz', import.meta.url);
// Room for the whole text, so that it is not unpacked in pieces and then copied.
const UNPACKED_BYTES = 6 * 1024 * 1024;

export const writeBundle = ({ places, offices }) => {
  const regionIds = new Map();
  const regionIdOf = ({ city, state }) => {
    const region = `${city}|${state}`;
    if (!regionIds.has(region)) regionIds.set(region, regionIds.size);
    return regionIds.get(region);
  };
  const table = packOffices(offices, regionIdOf);
  const regions = [...regionIds.keys()].map((region) => region.split('|'));
  const packed = gzipSync(`${JSON.stringify({ regions, places })}\n${table}`, { level: 9 });
  writeFileSync(BUNDLE, packed);
  return packed.length;
};

export const readBundle = () => {
  const bytes = gunzipSync(readFileSync(BUNDLE), { chunkSize: UNPACKED_BYTES });
  const headEnd = bytes.indexOf('\n');
  const { regions, places } = JSON.parse(bytes.toString('utf8', 0, headEnd));
  return { places, offices: openOfficeTable(bytes.subarray(headEnd + 1), regions) };
};
