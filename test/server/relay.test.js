import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import {
  BATCH_GAP_MS,
  createIncoming,
  createOutgoing,
  OVERTAKEN_MS,
  PULSE_MS,
  SILENCE_MS,
} from '../../server/src/core/relay.js';

const link = (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const [batches, heard] = [[], []];
  const outgoing = createOutgoing((batch) => batches.push(batch));
  const { receive } = createIncoming({
    deliver: (event) => heard.push(event),
    onMissed: () => heard.push('missed'),
  });
  const pass = (ms) => t.mock.timers.tick(ms) ?? setImmediate();
  return {
    outgoing,
    batches,
    heard,
    pass,
    sendApart: async (...events) => {
      for (const event of events) {
        outgoing.add(event);
        await pass(BATCH_GAP_MS);
      }
    },
    arrive: (...numbers) => numbers.forEach((number) => receive(batches[number - 1])),
  };
};

test('an event leaves at once, and those close behind it leave together', async (t) => {
  const { outgoing, batches, pass } = link(t);
  ['a', 'b', 'c'].forEach(outgoing.add);
  assert.equal(batches.length, 1);
  await pass(BATCH_GAP_MS);
  assert.deepEqual(
    batches.map(({ events }) => events),
    [['a'], ['b', 'c']],
  );
});

test('batches that overtake each other are delivered in order', async (t) => {
  const { sendApart, arrive, pass, heard } = link(t);
  await sendApart('a', 'b', 'c', 'd');
  arrive(1, 4, 3, 2);
  await pass(OVERTAKEN_MS);
  assert.deepEqual(heard, ['a', 'b', 'c', 'd']);
});

test('a lost batch is noticed, and holds up the rest only briefly', async (t) => {
  const { sendApart, arrive, pass, heard } = link(t);
  await sendApart('a', 'b', 'c', 'd');
  arrive(1, 4, 3);
  await pass(OVERTAKEN_MS);
  assert.deepEqual(heard, ['a', 'c', 'd', 'missed']);
});

test('a lost batch is noticed when no event follows it', async (t) => {
  const { sendApart, arrive, pass, heard } = link(t);
  await sendApart('a', 'b');
  await pass(PULSE_MS);
  arrive(1, 3);
  await pass(OVERTAKEN_MS);
  assert.deepEqual(heard, ['a', 'missed']);
});

test("a node's first batches are missed like any other", async (t) => {
  const { sendApart, arrive, heard } = link(t);
  await sendApart('a', 'b');
  arrive(2);
  assert.deepEqual(heard, ['missed', 'b']);
});

test('a node that falls silent may have left something unsaid', async (t) => {
  const { sendApart, arrive, pass, heard } = link(t);
  await sendApart('a');
  arrive(1);
  await pass(SILENCE_MS);
  assert.deepEqual(heard, ['a', 'missed']);
});

test('a node that stops cleanly sends what it holds, and is not missed', async (t) => {
  const { outgoing, arrive, pass, heard } = link(t);
  ['a', 'b'].forEach(outgoing.add);
  outgoing.close();
  arrive(1, 2);
  await pass(SILENCE_MS);
  assert.deepEqual(heard, ['a', 'b']);
});
