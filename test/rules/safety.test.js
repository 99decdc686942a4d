import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { centreOf } from '../../rules/geo.js';
import { DIRECTIONS, neighbourhoodOf } from '../../rules/neighbourhood.js';
import { bandOf, rescore, SCORE_BANDS, UNREPORTED } from '../../rules/safety.js';
import { DAY, shifted } from '../../rules/time.js';

const NOW = new Date('2027-03-01T06:00:00Z');
const WEIGHTS = { incident: 4, crowd: 2, lighting: 2, other: 1 };

const daysAgo = (days) => shifted(NOW, -days * DAY).toISOString();
const report = (category, severity, days = 0) => ({
  category,
  severity,
  timeOfDay: 'night',
  createdAt: daysAgo(days),
});
const standingOf = (added, now = NOW) => rescore(UNREPORTED, { added }, now);

const anyReport = fc.record({
  category: fc.constantFrom(...Object.keys(WEIGHTS)),
  severity: fc.integer({ min: 1, max: 5 }),
  timeOfDay: fc.constantFrom('day', 'evening', 'night'),
  createdAt: fc.nat(900).map(daysAgo),
});
const anyReports = (minLength) => fc.array(anyReport, { minLength, maxLength: 30 });
const always = (...property) => fc.assert(fc.property(...property), { seed: 4 });

const assertAlike = (one, other) => {
  const counts = ({ penalty, score, ...rest }) => rest;
  assert.deepEqual(counts(one), counts(other));
  assert.ok(Math.abs(one.penalty - other.penalty) < 1e-9);
};

test('worked examples', () => {
  const three = (...details) => Array(3).fill(report(...details));
  assert.equal(standingOf(three('incident', 5).slice(1)).score, null);
  assert.equal(standingOf(three('incident', 5)).score, 40);
  assert.equal(standingOf(three('incident', 5, 90)).score, 70);
  assert.equal(standingOf(three('incident', 5, 30)).score, 52);
  assert.equal(
    standingOf([report('crowd', 2), report('lighting', 3), report('other', 4)]).score,
    86,
  );
  assert.equal(standingOf(Array(6).fill(report('incident', 5))).score, 0);
});

test('the score is the formula, to the nearest whole number', () => {
  always(anyReports(3), (reports) => {
    let sum = 0;
    for (const { severity, category, createdAt } of reports) {
      sum += severity * WEIGHTS[category] * 0.5 ** ((NOW - Date.parse(createdAt)) / DAY / 90);
    }
    assert.equal(standingOf(reports).score, Math.round(100 - Math.min(100, sum)));
  });
});

test('counting reports in as they come equals counting them all at once', () => {
  always(anyReports(0), (reports) => {
    const running = reports.reduce(
      (earlier, one) => rescore(earlier, { added: [one] }, new Date(one.createdAt)),
      UNREPORTED,
    );
    assertAlike(rescore(running, {}, NOW), standingOf(reports));
  });
});

test('removing reports later equals never having had them', () => {
  always(anyReports(0), anyReports(0), fc.nat(400), (kept, removed, days) => {
    const later = shifted(NOW, days * DAY);
    assertAlike(
      rescore(standingOf([...kept, ...removed]), { removed }, later),
      standingOf(kept, later),
    );
  });
});

test('a report never raises a score, and time never lowers it', () => {
  always(anyReports(3), anyReport, fc.nat(400), (reports, another, days) => {
    const { score } = standingOf(reports);
    assert.ok(standingOf([...reports, another]).score <= score);
    assert.ok(standingOf(reports, shifted(NOW, days * DAY)).score >= score);
  });
});

test('no score is called safe', () => {
  assert.deepEqual([null, 0, 49, 50, 74, 75].map(bandOf), [
    'unscored',
    'serious',
    'serious',
    'some',
    'some',
    'few',
  ]);
  assert.doesNotMatch(Object.values(SCORE_BANDS).join(), /safe/i);
});

test('each neighbour lies in the direction that it is given', () => {
  const [centre, ...around] = neighbourhoodOf('tek9d9').map(centreOf);
  const bearing = ({ lat, lon }) =>
    ['s', '', 'n'][Math.sign(lat - centre.lat) + 1] +
    ['w', '', 'e'][Math.sign(lon - centre.lon) + 1];
  assert.deepEqual(around.map(bearing), Object.keys(DIRECTIONS));
});
