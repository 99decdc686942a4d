import { writeBundle } from '../../server/src/areas/bundle.js';
import { crossCheck } from './crossCheck.js';
import { siftOffices, withoutMetroDoubts } from './doubts.js';
import { readCities, readLocalities } from './labelled.js';
import { layOffices, layTowns } from './layers.js';
import { distinctPins, officeFinder, withNearbyPins, withPins } from './pins.js';
import { readOffices, readTowns } from './sources.js';

const unlessEmpty = (list) => (list?.length > 0 ? list : undefined);

const toBundled = ({ kind, name, city, state, lat, lon, spellings, pins, nearbyPins }) => ({
  kind,
  name,
  city,
  state,
  lat,
  lon,
  spellings: unlessEmpty(spellings),
  pins: unlessEmpty(pins),
  nearbyPins: unlessEmpty(nearbyPins),
});

const allOffices = readOffices();
const geoNamesTowns = readTowns();
const { plausible, dropped } = siftOffices(allOffices);
const officesOf = officeFinder({ offices: allOffices, plausible });

const cities = withPins(readCities(), officesOf);
const localities = withPins(readLocalities(cities), officesOf);
const towns = withPins(
  layTowns(geoNamesTowns, { cities, localities, plausible, officesOf }),
  officesOf,
);
const trusted = withoutMetroDoubts(plausible, localities);
const offices = layOffices(trusted, { cities, localities, towns });
const places = [...cities, ...withNearbyPins(localities, trusted), ...towns];
const bytes = writeBundle({ places: places.map(toBundled), offices });

const countPins = (rows) => distinctPins(rows).length;
const { figures, disagreements } = crossCheck({ cities, localities, plausible, geoNamesTowns });

console.log(
  `Read ${allOffices.length} post offices with ${countPins(allOffices)} PIN codes. Dropped:`,
);
console.table({
  ...dropped,
  'in a metro without a witness': plausible.length - trusted.length,
  'named like a city, town or locality nearby': trusted.length - offices.length,
});
console.log('Bundled:');
console.table({
  'model-labelled cities': cities.length,
  'model-labelled localities': localities.length,
  'towns and suburbs': towns.length,
  'post offices': offices.length,
  'PIN codes': countPins([...places, ...offices]),
  bytes,
});
console.log('Cross-check of the model-labelled places:');
console.table(figures);
console.log(['Worth another look:', ...disagreements].join('\n  '));
