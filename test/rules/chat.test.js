import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { availabilityOf, previewOf, warningFor } from '../../rules/chat.js';
import { chatRows, formatDay } from '../../src/utils/chatRows.js';
import { hasGap, mergeBySeq, unbrokenRun } from '../../src/utils/transcript.js';

test('the warning fires on a phone number however spaced, and on any UPI handle', () => {
  for (const text of ['call 9876543210', '+91 98765-43210', '9 8 7 6 5 4 3 2 1 0', '९८७६५ ४३२१०']) {
    assert.match(warningFor(text).title, /phone number/, text);
  }
  for (const text of ['pay ravi.k@okaxis.', 'Ravi@NewBank', '9876543210@ybl']) {
    assert.match(warningFor(text).title, /UPI ID/, text);
  }
});

test('the warning spares an email address, a rent, a PIN code and a date', () => {
  const texts = [
    'ravi@gmail.com',
    'Rent ₹25,000, deposit 75000',
    'Pune 411014',
    '01-03-2027 10:30',
  ];
  for (const text of texts) assert.equal(warningFor(text), null, text);
});

test('a preview is one line, and never cuts a character in half', () => {
  assert.equal(previewOf({ text: 'Hello\n\nthere' }), 'Hello there');
  assert.equal(previewOf({ text: null }), 'Photo');
  assert.equal(previewOf({ text: `a${'🙂'.repeat(200)}` }), `a${'🙂'.repeat(119)}…`);
});

test('a thread does not reveal that its listing was refused or is under review', () => {
  const statuses = ['sold', 'paused', 'rejected', 'pending_moderation', 'removed'];
  assert.deepEqual(
    statuses.map((status) => availabilityOf({ status })),
    ['sold', 'paused', 'unavailable', 'unavailable', 'unavailable'],
  );
});

test('messages merge to one of each, in order, however they arrive', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 }), {
    minLength: 1,
  });
  const property = fc.property(batches, (arrivals) => {
    const held = arrivals.map((seqs) => seqs.map((seq) => ({ seq }))).reduce(mergeBySeq, []);
    const seqs = [...new Set(arrivals.flat())].sort((a, b) => a - b);
    assert.deepEqual(
      held,
      seqs.map((seq) => ({ seq })),
    );
    assert.equal(hasGap(held), seqs.at(-1) - seqs[0] >= seqs.length);
    assert.equal(
      unbrokenRun(held).at(-1).seq,
      seqs.find((seq) => !seqs.includes(seq + 1)),
    );
  });
  fc.assert(property, { seed: 7 });
});

const at = (day, hour) => new Date(2027, 2, day, hour).toISOString();
const rowsOf = (messages, entries) =>
  chatRows({ thread: { id: 'flat', other: {}, otherReadSeq: 1 }, messages, entries, userId: 'me' });
const stored = (seq, senderId, clientId, sentAt) => ({ id: seq, seq, senderId, clientId, sentAt });
const unsent = (clientId, more) => ({ threadId: 'flat', clientId, queuedAt: at(1, 9), ...more });

test('history that arrives before the ack gives one bubble', () => {
  const rows = rowsOf(
    [stored(1, 'me', 'a', at(1, 9)), stored(2, 'me', 'b', at(1, 9))],
    [unsent('b'), unsent('c', { failure: 'No' }), unsent('d'), unsent('e', { threadId: 'sofa' })],
  );
  assert.deepEqual(
    rows.map(({ key, status }) => `${key} ${status}`),
    ['a read', 'b sent', 'c failed', 'd queued'],
  );
});

test('each local day is headed once, and an old unsent message heads none', () => {
  const times = [at(1, 9), at(1, 23), at(2, 0)];
  const rows = rowsOf(
    times.map((time, index) => stored(index + 1, 'them', `${index}`, time)),
    [unsent('old'), unsent('new', { queuedAt: at(2, 1) })],
  );
  assert.deepEqual(
    rows.map(({ startsDay }) => startsDay),
    [true, false, true, false, false],
  );
  assert.deepEqual(
    [10, 9, 8, 3].map((day) => formatDay(at(day, 23), new Date(at(10, 0)))),
    ['Today', 'Yesterday', 'Monday', '3 Mar 2027'],
  );
});
