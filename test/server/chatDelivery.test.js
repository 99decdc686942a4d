import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { lockThreadRow } from '../../server/src/chat/queries.js';
import { hasEarlier } from '../../src/utils/transcript.js';
import { newEnquiry, say, textsOf, wholeHistory } from '../support/chat.js';
import { createChatDevice, FATES } from '../support/chatDevice.js';
import { postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const owner = await server.landlord('Rajesh Kulkarni');
const ownerSocket = await owner.connect();
const flat = await postListing(server, owner);

const newDevice = async (network) => {
  const { seeker, thread, socket } = await newEnquiry(server, flat);
  return { seeker, thread, ...createChatDevice({ person: seeker, thread, socket, ...network }) };
};

const STEPS = ['write', 'write', 'write', 'reply', 'drain', 'go offline', 'restart'];

test('over any bad network, each message arrives exactly once and in order', async () => {
  const many = (arbitrary) => fc.array(arbitrary, { maxLength: 24, size: 'max' });
  const story = fc.record({
    steps: many(fc.constantFrom(...STEPS)),
    fates: many(fc.constantFrom(...FATES)),
    echoes: many(fc.nat(2)),
  });

  const property = fc.asyncProperty(story, async ({ steps, ...network }) => {
    const device = await newDevice(network);
    const perform = {
      write: (text) => device.queue({ text }),
      reply: (text) => say(ownerSocket, device.thread, text),
      drain: device.drained,
      'go offline': () => device.setConnected(false),
      restart: device.restart,
    };
    const texts = steps.map((step, index) => `${step} ${index}`);
    for (const [index, step] of steps.entries()) await perform[step](texts[index]);
    const shown = textsOf(await device.settle());

    const history = textsOf(await wholeHistory(owner, device.thread));
    for (const step of ['write', 'reply']) {
      const isOfStep = (text) => text.startsWith(step);
      assert.deepEqual(history.filter(isOfStep), texts.filter(isOfStep));
    }
    assert.deepEqual(shown, history);
    assert.deepEqual(device.unsent(), []);
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });
});

test('killed mid-send, the app resumes; a refused message fails and the rest go', async () => {
  const device = await newDevice({ fates: ['killed'] });
  for (const text of ['First', 'x'.repeat(4001), 'Last']) device.queue({ text });
  assert.deepEqual(textsOf(await device.settle()), ['First', 'Last']);
  assert.deepEqual(
    device.unsent().map(({ failure }) => failure),
    ['Keep this to 4,000 characters.'],
  );
});

test('a message that the server keeps failing on makes way, and can be retried', async () => {
  const device = await newDevice({ fates: Array(5).fill('broken') });
  for (const text of ['Unlucky', 'Next']) device.queue({ text });
  assert.deepEqual(textsOf(await device.settle()), ['Next']);
  device.queue(device.unsent()[0]);
  assert.deepEqual(textsOf(await device.settle()), ['Next', 'Unlucky']);
});

test('a slow photo keeps its place, and one that cannot upload holds up nothing', async () => {
  const upload = ({ localUri }) =>
    localUri === 'good.jpg' ? device.seeker.upload('chat') : Promise.reject(new Error('No signal'));
  const device = await newDevice({ upload });
  [{ localUri: 'bad.jpg' }, { localUri: 'good.jpg' }, { text: 'The hall' }].forEach(device.queue);
  const [photo, caption] = await device.settle();
  assert.match(photo.imageUrl, /^\/media\//);
  assert.equal(caption.text, 'The hall');
  assert.equal(device.unsent()[0].failure, 'No signal');
});

for (const [missed, shownAtOnce] of [
  [60, 61],
  [230, 50],
]) {
  test(`${missed} missed messages all appear, though a page holds 50`, async () => {
    const device = await newDevice({ echoes: Array(missed + 1).fill(0) });
    device.queue({ text: '0' });
    await device.settle();
    const texts = Array.from({ length: missed }, (_, index) => `${index + 1}`);
    await Promise.all(texts.map((text) => say(ownerSocket, device.thread, text)));

    const all = ['0', ...texts];
    assert.deepEqual(textsOf(await device.settle()), all.slice(-shownAtOnce));
    while (hasEarlier(device.transcript.read())) await device.transcript.loadEarlier();
    assert.deepEqual(textsOf(device.transcript.read()), all);
  });
}

test('of messages that arrive together, one in a locked thread holds up no other', async () => {
  const [held, free] = [await newEnquiry(server, flat), await newEnquiry(server, flat)];
  const send = (sender, { thread }, text) =>
    server.parts.chat.send(sender, { threadId: thread.id, clientId: randomUUID(), text });

  let waiting;
  await server.db.transaction(async (tx) => {
    await lockThreadRow(tx, held.thread.id);
    waiting = send(held.seeker, held, 'Held');
    const acks = await Promise.all([send(free.seeker, free, 'One'), send(owner, free, 'Two')]);
    assert.deepEqual([acks[0].seq, acks[1].seq], [1, 2]);
  });
  assert.equal((await waiting).seq, 1);
  assert.deepEqual(textsOf(await wholeHistory(owner, held.thread)), ['Held']);
  assert.deepEqual(textsOf(await wholeHistory(owner, free.thread)), ['One', 'Two']);
});
