import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  dateInIndia,
  describeWait,
  HOUR,
  MINUTE,
  SECOND,
  secondsUntilRoom,
  shifted,
} from '../../rules/time.js';
import { forAll } from '../support/forAll.js';

test("India's date turns at 18:30 UTC", () => {
  const midnight = '2027-02-28T18:30:00.000Z';
  assert.deepEqual([shifted(midnight, -1), midnight].map(dateInIndia), [
    '2027-02-28',
    '2027-03-01',
  ]);
  const calendar = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata' });
  const anyTime = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });
  forAll(anyTime, (time) => dateInIndia(time) === calendar.format(time));
});

test('a wait is put in words, rounded up', () => {
  const words = ['1 second', '89 seconds', '2 minutes', '60 minutes', '2 hours'];
  assert.deepEqual([1, 89, 90, 3600, 5400].map(describeWait), words);
});

test('a rolling limit has room after the wait that it names, and not a second sooner', () => {
  const anyUses = fc.array(fc.nat(HOUR), { maxLength: 12 });
  const anyLimit = fc.record({
    max: fc.integer({ min: 1, max: 5 }),
    per: fc.constantFrom(MINUTE, HOUR),
  });
  forAll(anyUses, anyLimit, (usedAt, limit) => {
    const hasRoomAfter = (seconds) =>
      usedAt.filter((time) => time > HOUR + seconds * SECOND - limit.per).length < limit.max;
    const wait = secondsUntilRoom(usedAt, limit, HOUR);
    return hasRoomAfter(wait) && (wait === 0 || !hasRoomAfter(wait - 1));
  });
});
