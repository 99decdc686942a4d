import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { highestUrgency, MOVES, nextStatuses, STATUSES } from '../../rules/maintenance.js';
import { ROLES, splitAddress } from '../../rules/properties.js';
import { DAY, shifted } from '../../rules/time.js';
import { forAll } from '../support/forAll.js';

const ORDER = Object.keys(STATUSES);
const resolvedAt = '2027-03-01T10:00:00.000Z';
const movesAfter = (ms, request) =>
  nextStatuses({ resolvedAt, tenancyEnded: false, ...request }, shifted(resolvedAt, ms));

const anyRequest = fc.record({
  status: fc.constantFrom(...ORDER),
  role: fc.constantFrom(...Object.keys(ROLES)),
  tenancyEnded: fc.boolean(),
});
const anyWait = fc.integer({ min: 0, max: 20 * DAY });

test('each status is reached by exactly one move', () => {
  assert.deepEqual(MOVES.map(({ to }) => to).sort(), [...ORDER].sort());
});

test('the admin goes as far as resolved, and the tenant takes it from there', () => {
  const movesOf = (role) => ORDER.map((status) => movesAfter(0, { status, role }).join());
  assert.deepEqual(movesOf('admin'), ['acknowledged', 'in_progress', 'resolved', '', '']);
  assert.deepEqual(movesOf('tenant'), ['', '', '', 'open,closed', '']);
});

test('reopening ends exactly 7 days after it was resolved', () => {
  const resolved = { status: 'resolved', role: 'tenant' };
  assert.deepEqual(movesAfter(7 * DAY, resolved), ['open', 'closed']);
  assert.deepEqual(movesAfter(7 * DAY + 1, resolved), ['closed']);
});

test('a move goes one step on, but for a timely reopening by a linked tenant', () => {
  forAll(anyRequest, anyWait, (request, wait) =>
    movesAfter(wait, request).every((next) =>
      next === 'open'
        ? request.role === 'tenant' && !request.tenancyEnded && wait <= 7 * DAY
        : ORDER.indexOf(next) === ORDER.indexOf(request.status) + 1,
    ),
  );
});

test("until it is closed, a request is always exactly one side's turn", () => {
  forAll(anyRequest, anyWait, (request, wait) => {
    const canMove = (role) => movesAfter(wait, { ...request, role }).length > 0;
    assert.equal(Object.keys(ROLES).filter(canMove).length, request.status === 'closed' ? 0 : 1);
  });
});

test('a batch is as urgent as its most urgent request', () => {
  const batchOf = (...urgencies) => urgencies.map((urgency) => ({ urgency }));
  assert.equal(highestUrgency(batchOf('low', 'high', 'medium')), 'high');
  assert.equal(highestUrgency(batchOf('low')), 'low');
});

test('an address splits into a name and the rest, and loses no word', () => {
  assert.deepEqual(splitAddress('B-12,Om Heights , Wakad, Pune'), {
    name: 'B-12, Om Heights',
    rest: 'Wakad, Pune',
  });
  assert.deepEqual(splitAddress('शांती निवास'), { name: 'शांती निवास', rest: '' });
  const letters = (text) => text.replace(/[ ,]/g, '');
  forAll(fc.stringMatching(/^[ab1 ,]{1,20}$/), (address) => {
    const { name, rest } = splitAddress(address);
    assert.ok(name);
    assert.equal(letters(name + rest), letters(address));
  });
});
