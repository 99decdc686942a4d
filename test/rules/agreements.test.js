import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, format, subDays } from 'date-fns';
import fc from 'fast-check';
import { agreementTerms, copyFileName, endDateOf, readTerms } from '../../rules/agreements.js';
import { numberInWords, rupeesInWords } from '../../rules/amountWords.js';
import { isInMaharashtra, stampDutyEstimate } from '../../rules/maharashtra.js';
import { TERMS } from '../support/agreements.js';

const always = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 500 });
const between = (min, max) => fc.integer({ min, max });

const faultsOf = (changes) =>
  agreementTerms.safeParse({ ...TERMS, ...changes }).error?.issues.map(({ path }) => path[0]);

test("a term ends the day before the same date, or on a short month's last day", () => {
  for (const [startDate, termMonths, end] of [
    ['2027-01-15', 11, '2027-12-14'],
    ['2027-03-31', 11, '2028-02-29'],
    ['2027-03-29', 11, '2028-02-28'],
    ['2027-01-29', 1, '2027-02-28'],
    ['2027-02-01', 11, '2027-12-31'],
    ['2028-02-29', 12, '2029-02-28'],
  ]) {
    assert.equal(endDateOf({ startDate, termMonths }), end);
  }
});

test("every end date agrees with a calendar library's", () => {
  const iso = (date) => format(date, 'yyyy-MM-dd');
  always(between(1, 3000), between(1, 60), (day, termMonths) => {
    const start = new Date(2026, 0, day);
    const later = addMonths(start, termMonths);
    const end = later.getDate() === start.getDate() ? subDays(later, 1) : later;
    assert.equal(endDateOf({ startDate: iso(start), termMonths }), iso(end));
  });
});

test('amounts are said in lakhs and crores', () => {
  assert.equal(rupeesInWords(150_000), 'Rupees One Lakh Fifty Thousand only');
  assert.equal(numberInWords(1_000_000), 'Ten Lakh');
  assert.equal(numberInWords(19_040), 'Nineteen Thousand Forty');
  assert.equal(
    numberInWords(12_345_678),
    'One Crore Twenty-Three Lakh Forty-Five Thousand Six Hundred Seventy-Eight',
  );
});

test('any amount can be read back from its words', () => {
  const small = Array.from({ length: 100 }, (_, number) => numberInWords(number));
  const places = { Crore: 1e7, Lakh: 1e5, Thousand: 1e3, Hundred: 100 };
  always(between(0, 20_000_000), (amount) => {
    let total = 0;
    for (const [, count, place] of numberInWords(amount).matchAll(/(\S+)(?: (\S+))?/g)) {
      total += small.indexOf(count) * (place ? places[place] : 1);
    }
    assert.equal(total, amount);
  });
});

test('stamp duty is 0.25% of the rent and a tenth of the deposit for each year or part', () => {
  const dutyFor = (termMonths) => stampDutyEstimate({ rent: 25_000, deposit: 500_000, termMonths });
  assert.deepEqual([12, 13, 24].map(dutyFor), [875, 1063, 1750]);
  always(between(500, 1e6), between(0, 2e7), between(1, 59), (rent, deposit, termMonths) => {
    const duty = stampDutyEstimate({ rent, deposit, termMonths });
    assert.ok(Number.isInteger(duty));
    assert.ok(duty < stampDutyEstimate({ rent, deposit, termMonths: termMonths + 1 }));
  });
});

test("an address's end says whether it is in Maharashtra, unless the user has", () => {
  for (const [address, expected] of [
    ['12 MG Road, Pune', true],
    ['Wardha - 442 001, India.', true],
    ['कोथरूड, पुणे ४११०३८', true],
    ['Satara, MAHARASHTRA', true],
    ['Panaji 403001', false],
    ['Opposite Bank of Maharashtra, Indore 452001', false],
    ['Old Mumbai Highway, Hyderabad', undefined],
  ]) {
    assert.equal(isInMaharashtra({ address }), expected, address);
  }
  assert.equal(isInMaharashtra({ address: 'Pune', inMaharashtra: false }), false);
});

test('the term is 11 months unless given, and from 1 to 60', () => {
  assert.equal(agreementTerms.parse({ ...TERMS, termMonths: undefined }).termMonths, 11);
  assert.equal(faultsOf({ termMonths: 60 }), undefined);
  for (const termMonths of [0, 61, 11.5, ''])
    assert.deepEqual(faultsOf({ termMonths }), ['termMonths']);
});

test('notice and lock-in cannot exceed the term, which is said along with other faults', () => {
  assert.equal(faultsOf({ noticeMonths: 11, lockInMonths: 11 }), undefined);
  const faults = faultsOf({ rent: '', noticeMonths: 12, lockInMonths: '12' });
  assert.deepEqual(faults, ['rent', 'noticeMonths', 'lockInMonths']);
});

test('part of a form can be read before the rest is filled in', () => {
  assert.deepEqual(readTerms({ rent: '₹25,000', termMonths: '११' }), {
    rent: 25_000,
    termMonths: 11,
  });
  assert.equal(readTerms({ rent: '', termMonths: 11 }), undefined);
});

test("a copy's file name keeps the letters of a name and nothing that a path could misread", () => {
  const nameFor = (licenseeName) => copyFileName({ licenseeName }, 'text');
  assert.equal(nameFor("../D'Souza & Sons <HUF>"), 'Leave-and-License-DSouza-Sons-HUF.txt');
  assert.ok(Buffer.byteLength(nameFor('प्रिया '.repeat(20))) < 255);
});
