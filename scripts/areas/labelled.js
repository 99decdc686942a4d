import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { distanceKm, isInIndia } from '../../rules/geo.js';
import { keyOf } from '../../server/src/areas/names.js';

const DATA = new URL('../../server/data/', import.meta.url);
const FARTHEST_LOCALITY_KM = 55;

const listIn = (cell = '') => cell.split('|').filter(Boolean);

// No field holds a comma or a quote, so a split reads these files.
const readPlaces = (path) => {
  const [columns, ...rows] = readFileSync(new URL(path, DATA), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const seen = new Set();

  return rows.map((cells) => {
    const row = Object.fromEntries(columns.map((column, at) => [column, cells[at]]));
    const position = { lat: Number(row.lat), lon: Number(row.lon) };
    if (cells.length !== columns.length || !isInIndia(position)) {
      throw new Error(`${path}: cannot read "${cells}"`);
    }
    const spellings = listIn(row.spellings);
    for (const name of [row.name, ...spellings]) {
      if (seen.has(keyOf(name))) throw new Error(`${path}: "${name}" is there twice`);
      seen.add(keyOf(name));
    }
    return { ...row, ...position, spellings, pins: listIn(row.pins) };
  });
};

/** The model-labelled cities, biggest first. */
export const readCities = () =>
  readPlaces('cities.csv').map((city) => ({ ...city, kind: 'city', city: city.name }));

const readLocalitiesOf = (file, cities) => {
  const city = cities.find(({ name }) => keyOf(name) === keyOf(basename(file, '.csv')));
  if (!city) throw new Error(`${file}: no such city in cities.csv`);

  return readPlaces(`localities/${file}`).map((locality, row, rows) => {
    if (distanceKm(locality, city) > FARTHEST_LOCALITY_KM) {
      throw new Error(`${file}: ${locality.name} is too far from ${city.name}`);
    }
    const obscurity = (row + 1) / rows.length;
    return { ...locality, kind: 'locality', city: city.name, state: city.state, obscurity };
  });
};

/** The model-labelled localities, with the best known of every city first. */
export const readLocalities = (cities) =>
  readdirSync(new URL('localities/', DATA))
    .sort()
    .flatMap((file) => readLocalitiesOf(file, cities))
    .sort((a, b) => a.obscurity - b.obscurity);
