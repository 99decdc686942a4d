import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { GUARDED_PREVIEWS } from '../../rules/shield.js';
import { hear, newChat, say, wholeHistory } from '../support/chat.js';
import { ok } from '../support/client.js';
import { confirmFraud, overturnFraud } from '../support/fraud.js';
import { plainPicture } from '../support/pictures.js';
import { codeScreenshot } from '../support/shield.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const GATE_PASS = 'Pay 2500 for the gate pass before the visit, it is refundable';

const briefly = ({ verdict }) =>
  verdict ? [verdict.risk, ...verdict.signals.map(({ code }) => code)].join(' ') : 'none';
const warningsFor = async (person, thread) => (await wholeHistory(person, thread)).map(briefly);

test('with the AI down, the recipient alone gets the checker’s verdict, live and later', async (t) => {
  const { owner, seeker, thread, socket } = await newChat(server);
  await confirmFraud(server, { phone: '+919811100001', upiId: 'cheat@okaxis' });
  const ownerSocket = await owner.connect();
  const texts = [
    'Come at 5',
    GATE_PASS,
    'Call nine eight 111 000 01',
    'Use 9811100001@ybl',
    `${GATE_PASS}. CHEAT @ okaxis`,
  ];
  const heard = [socket, ownerSocket].map((one) => hear(one, 'message:new', texts.length));
  server.ai.mode = 'error';
  t.after(() => (server.ai.mode = 'pass'));
  for (const text of texts) assert.equal((await say(ownerSocket, thread, text)).verdict, undefined);
  const [received, echoed] = await Promise.all(heard);

  assert.deepEqual(received.map(briefly), [
    'none',
    'caution visit_fee',
    'danger confirmed_phone',
    'danger confirmed_phone confirmed_upi',
    'danger confirmed_upi visit_fee',
  ]);
  const { text, verdict } = received.at(-1);
  assert.deepEqual(verdict, await ok(seeker.post('/fraud/check', { text })));
  assert.deepEqual(new Set(echoed.map(briefly)), new Set(['none']));
  for (const [person, messages] of new Map([
    [seeker, received],
    [owner, echoed],
  ])) {
    assert.deepEqual(await wholeHistory(person, thread), messages);
    assert.deepEqual((await ok(person.get('/threads'))).items[0].lastMessage, messages.at(-1));
  }
});

test('an ordinary message takes one statement, and one that names somebody takes two', async (t) => {
  const { thread, socket } = await newChat(server);
  await say(socket, thread, 'Hello');
  await server.jobsDone();
  const spies = ['row', 'rows', 'transaction'].map((name) => t.mock.method(server.db, name));
  const statements = () => spies.reduce((sum, { mock }) => sum + mock.callCount(), 0);
  await say(socket, thread, 'Is the rent 25000?');
  assert.equal(statements(), 1);
  await say(socket, thread, 'Call 98111 00002 or 98111 00003');
  assert.equal(statements(), 3);
});

test('old messages follow the register as entries come and go', async () => {
  const { owner, thread, socket } = await newChat(server);
  await say(socket, thread, 'My UPI is later@ybl');
  assert.deepEqual(await warningsFor(owner, thread), ['none']);
  const changes = hear(socket, 'register:changed', 2);
  const report = await confirmFraud(server, { upiId: 'later@ybl' });
  assert.deepEqual(await warningsFor(owner, thread), ['danger confirmed_upi']);
  await overturnFraud(server, report, owner);
  assert.deepEqual(await warningsFor(owner, thread), ['none']);
  await changes;
});

test('a sender in the register raises a red warning that keeps their number hidden', async () => {
  const { owner, seeker, thread, socket } = await newChat(server);
  const digits = seeker.phone.slice(3);
  await say(socket, thread, 'Hello');
  await confirmFraud(server, { upiId: `${digits}@ybl` });
  const heard = hear(await owner.connect(), 'message:new');
  await say(socket, thread, 'Is it free?');

  const [live] = await heard;
  assert.equal(briefly(live), 'danger confirmed_sender');
  assert.deepEqual(await warningsFor(owner, thread), [briefly(live), briefly(live)]);
  assert.deepEqual(await warningsFor(seeker, thread), ['none', 'none']);
  const view = (person) => ok(person.get(`/threads/${thread.id}`));
  assert.equal((await view(owner)).isOtherInRegister, true);
  assert.equal((await view(seeker)).isOtherInRegister, false);
  await server.jobsDone();
  const shown = [live, await view(owner), await ok(owner.get('/me/notifications'))];
  assert.ok(!JSON.stringify(shown).replaceAll(' ', '').includes(digits));
});

test('the push for a message that raised a warning does not quote it', async () => {
  const { owner, thread, socket } = await newChat(server);
  await say(socket, thread, 'Tell me the OTP that you just got');
  await server.jobsDone();
  assert.equal(server.push.sentTo(owner.id).at(-1).body, GUARDED_PREVIEWS.caution);
});

const photographed = async (screenshot) => {
  const background = '#6b5a48';
  const askew = await sharp(screenshot)
    .affine([1, 0.12, 0.05, 0.85], { background })
    .rotate(23, { background })
    .toBuffer();
  const scene = await plainPicture({ width: 3000, height: 2250, background })
    .composite([{ input: askew, left: 1500, top: 400 }])
    .jpeg()
    .toBuffer();
  return sharp(scene).blur(1.6).linear(0.55, 40).jpeg({ quality: 45 }).toBuffer();
};

test('a UPI code says what it pays, from a screenshot or a dim, tilted photo', async () => {
  const { owner, seeker, thread, socket } = await newChat(server);
  const screenshot = await codeScreenshot('upi://pay?pa=refund@ybl&pn=You%20receive&am=5000.00');
  const pictures = [
    screenshot,
    await photographed(screenshot),
    await sharp(screenshot).negate({ alpha: false }).toBuffer(),
    await codeScreenshot('WIFI:S:Flat 402;T:WPA;P:welcome;;'),
    undefined,
  ];
  for (const bytes of pictures) {
    await say(socket, thread, { imageUrl: await seeker.upload('chat', bytes) });
  }
  const expected = (warning) => [warning, warning, warning, 'none', 'none'];
  assert.deepEqual(await warningsFor(owner, thread), expected('caution payment_code'));
  const [{ verdict }] = await wholeHistory(owner, thread);
  assert.match(verdict.signals[0].message, /^Scanning this sends ₹5,000 from you to refund@ybl\./);

  await confirmFraud(server, { upiId: 'refund@ybl' });
  assert.deepEqual(await warningsFor(owner, thread), expected('danger confirmed_upi payment_code'));
  assert.deepEqual(await warningsFor(seeker, thread), expected('none'));
});
