import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areaKeyOf, distanceKm, isInIndia } from '../../rules/geo.js';
import { siftOffices } from '../../scripts/areas/doubts.js';
import { readCities, readLocalities } from '../../scripts/areas/labelled.js';
import { readBundle } from '../../server/src/areas/bundle.js';
import { nearestArea, searchAreas, searchCities } from '../../server/src/areas/gazetteer.js';
import { anyText, forAll } from '../support/forAll.js';

const cities = readCities();
const localities = readLocalities(cities);
const anyLocality = fc.constantFrom(...localities);

const labelOf = (area) => area && `${area.name}, ${area.city}`;
const firstFor = (q, city) => labelOf(searchAreas({ q, city })[0]);

const assertFinds = (expected) => {
  for (const [label, queries] of Object.entries(expected)) {
    for (const q of queries) assert.equal(firstFor(q), label, q);
  }
};

test('over 1,200 localities are labelled, across the 12 largest cities', () => {
  const largest =
    'Mumbai Delhi Bengaluru Hyderabad Ahmedabad Chennai Kolkata Surat Pune Jaipur Lucknow Kanpur';
  const counts = largest
    .split(' ')
    .map((name) => localities.filter(({ city }) => city === name).length);
  assert.ok(Math.min(...counts) >= 20);
  assert.ok(counts.reduce((sum, count) => sum + count) >= 1200);
});

test('the bundle was built from the labelled lists as they stand', () => {
  const essentials = ({ name, city, lat, lon, spellings = [] }) => [
    name,
    city,
    lat,
    lon,
    spellings,
  ];
  const labelled = [...cities, ...localities].map(essentials);
  assert.deepEqual(readBundle().places.slice(0, labelled.length).map(essentials), labelled);
});

test('a name is found half typed, misspelt, or in another spelling or script', () => {
  assertFinds({
    'Koramangala, Bengaluru': ['koram', 'kormangala', 'kormang', 'KORAMANGALA '],
    'Andheri West, Mumbai': ['andheri w', 'Andheri (W)', 'andheri-west'],
    'Andheri East, Mumbai': ['andheri e'],
    'Whitefield, Bengaluru': ['white field', 'whitefeild'],
    'JP Nagar, Bengaluru': ['j.p. nagar', 'jp ngr'],
    'Velachery, Chennai': ['velacheri'],
    'Kharadi, Pune': ['खराडी'],
    'Bengaluru, Bengaluru': ['bangalore', 'Bengaluru', 'ಬೆಂಗಳೂರು'],
    'Gurugram, Gurugram': ['gurgaon'],
  });
});

test('a PIN code, a name with its city and a pasted address are read', () => {
  assertFinds({
    'Kharadi, Pune': ['411014', '411 014', '४११०१४', 'near kharadi', 'Kharadi, Pune, Maharashtra'],
    'Sector 56, Gurugram': ['sec-56 gurgaon'],
    'Sector 62, Noida': ['noida sector 62'],
    'Vashi, Navi Mumbai': ['vashi mumbai'],
    'Viman Nagar, Pune': [
      'Flat 402, Sai Residency, Viman Nagar, Pune',
      'Flat 402, B Wing, Sai Residency, Viman Nagar, Pune 411014, Maharashtra, India',
    ],
  });
});

test("the user's city, in any spelling, ranks first and hides nothing", () => {
  assert.equal(firstFor('khar', 'Pune'), 'Kharadi, Pune');
  assert.equal(firstFor('khar', 'Bombay'), 'Khar, Mumbai');
  assert.equal(firstFor('ashok nagar', 'Chennai'), 'Ashok Nagar, Chennai');
  assert.equal(firstFor('ashok nagar', 'bangalore'), 'Ashok Nagar, Bengaluru');
  assert.equal(firstFor('madhapur', 'Pune'), 'Madhapur, Hyderabad');
  assert.equal(firstFor('madhapur', 'No such city'), 'Madhapur, Hyderabad');
});

test('nothing is offered in place of a wrong place', () => {
  for (const q of ['zzqqxx', 'london', '999999', 'Kharadi, Chennai', 'sector 999 noida', ',,,']) {
    assert.deepEqual(searchAreas({ q }), [], q);
  }
});

test('towns far from any metro are there', () => {
  const states = ['shillong', 'leh', 'kavaratti'].map((q) => searchCities({ q })[0].state);
  assert.deepEqual(states, ['Meghalaya', 'Ladakh', 'Lakshadweep']);
});

test('a labelled locality comes first for its name and city', () => {
  forAll(anyLocality, (locality) => firstFor(labelOf(locality)) === labelOf(locality));
});

test('any text gives well-formed areas or none', () => {
  const anyPhrase = fc.oneof(anyText, fc.stringMatching(/^[aeknr1 ,]{1,16}$/));
  forAll(anyPhrase, anyText, (q, city) =>
    searchAreas({ q, city }).every((area) => isInIndia(area) && area.areaKey === areaKeyOf(area)),
  );
});

test('a position gives its locality, and the open sea gives none', () => {
  assert.equal(labelOf(nearestArea({ lat: 18.551, lon: 73.94 })), 'Kharadi, Pune');
  assert.equal(nearestArea({ lat: 15, lon: 70 }), null);
  forAll(anyLocality, (locality) => distanceKm(nearestArea(locality), locality) === 0);
});

test('postal points that are missing, rounded, shared or astray are dropped', () => {
  const office = ([lat, lon]) => ({ lat, lon, pin: '411014', district: 'Pune', state: 'MH' });
  const sound = [18.551, 18.562, 18.573, 18.584].map((lat) => office([lat, 73.941]));
  const shared = Array(3).fill([18.555, 73.955]);
  const doubtful = [[NaN, NaN], [0, 0], [18.5, 73.9], [21.146, 79.088], ...shared].map(office);
  assert.deepEqual(siftOffices([...doubtful, ...sound]).plausible, sound);
});
