import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '../../rules/time.js';
import { hear, newEnquiry, openThread, say, textsOf, wholeHistory } from '../support/chat.js';
import { idsIn, ok, refused } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const owner = await server.landlord('Rajesh Kulkarni');
const ownerSocket = await owner.connect();
const flat = await postListing(server, owner);
const stranger = await server.signUp('Zoya Ansari');

const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);
const seqsOf = (messages) => messages.map(({ seq }) => seq);

test('opening a chat twice, even at once or under the other type, gives one thread', async () => {
  const asha = await server.signUp('Asha Rao');
  const opened = await Promise.all(
    ['listing', 'listing', 'flatmate'].map((type) => openThread(asha, flat, type)),
  );
  assert.deepEqual(await idsIn(asha.get('/threads')), [...new Set(opened.map(({ id }) => id))]);
  const [{ contextType, memberIds, context, other }] = opened;
  assert.deepEqual([contextType, memberIds], ['listing', [owner.id, asha.id]]);
  assert.deepEqual(context, {
    availability: 'available',
    title: '2 BHK in Kharadi',
    price: 25000,
    photo: flat.photos[0],
  });
  assert.equal(other.firstName, 'Rajesh');
  assert.doesNotMatch(JSON.stringify(opened), /Kulkarni|\+91/);
  assert.deepEqual(await idsIn(asha.get('/threads?withMessages=true')), []);
});

test('there is no chat with oneself, or about what is not on show', async () => {
  const open = (person, contextId) =>
    person.post('/threads', { contextType: 'listing', contextId });
  const draft = await postListing(server, owner, { draft: true });
  await refused(open(owner, flat.id), 403, 'own_content');
  await refused(open(stranger, draft.id), 404);
  await refused(open(stranger, randomUUID()), 404);
});

test('a message is stored before its ack, and reaches both members live', async () => {
  const { seeker, thread, socket } = await newEnquiry(server, flat);
  const heard = [ownerSocket, socket].map((one) => hear(one, 'message:new'));
  const ack = await say(socket, thread, '  क्या flat अभी available है?\r\n<b>🙂</b> ');

  const [stored] = await wholeHistory(owner, thread);
  assert.deepEqual(ack, { id: stored.id, seq: 1, sentAt: stored.sentAt });
  assert.deepEqual(
    [stored.text, stored.senderId, stored.senderName],
    ['क्या flat अभी available है?\n<b>🙂</b>', seeker.id, 'Asha'],
  );
  assert.deepEqual(await Promise.all(heard), [[stored], [stored]]);
});

test('a repeated clientId gives one row and the same ack, from parallel sockets too', async () => {
  const { seeker, thread, socket } = await newEnquiry(server, flat);
  const sockets = [socket, await seeker.connect(), await seeker.connect()];
  for (const seq of numbers(10)) {
    const message = { text: `Message ${seq}`, clientId: randomUUID() };
    const acks = await Promise.all(sockets.map((one) => say(one, thread, message)));
    const again = await say(socket, thread, message);
    assert.deepEqual(acks, [again, again, again]);
    assert.equal(again.seq, seq);
  }
  assert.equal((await wholeHistory(owner, thread)).length, 10);
  assert.equal((await ok(owner.get(`/threads/${thread.id}`))).unreadCount, 10);
});

test('each side keeps its order without waiting for acks, and seq has no gaps', async () => {
  const { seeker, thread, socket } = await newEnquiry(server, flat);
  const texts = numbers(30).map(String);
  await Promise.all(
    texts.flatMap((text) => [say(socket, thread, text), say(ownerSocket, thread, text)]),
  );

  // 60 messages, where a page holds 50.
  const history = await wholeHistory(owner, thread);
  assert.deepEqual(seqsOf(history), numbers(60));
  for (const { id } of [seeker, owner]) {
    assert.deepEqual(textsOf(history.filter(({ senderId }) => senderId === id)), texts);
  }
});

test('a reply is last even when the clock has gone back three minutes', async () => {
  const { thread, socket } = await newEnquiry(server, flat);
  const question = await say(socket, thread, 'Is it free?');
  server.clock.move(-3 * MINUTE);
  const answer = await say(ownerSocket, thread, { text: 'Yes', sentAt: '2020-01-01T00:00:00Z' });
  server.clock.move(3 * MINUTE);
  assert.deepEqual(textsOf(await wholeHistory(owner, thread)), ['Is it free?', 'Yes']);
  assert.ok(answer.sentAt >= question.sentAt);
});

test('history pages newest first, with no repeat when a message comes in between', async () => {
  const { thread, socket } = await newEnquiry(server, flat);
  for (const number of numbers(5)) await say(socket, thread, `${number}`);
  const path = `/threads/${thread.id}/messages?limit=3`;
  const first = await ok(owner.get(path));
  await say(socket, thread, '6');
  const second = await ok(owner.get(`${path}&cursor=${first.nextCursor}`));
  assert.deepEqual(seqsOf([...first.items, ...second.items]), [5, 4, 3, 2, 1]);
  assert.equal(second.nextCursor, null);

  assert.deepEqual(seqsOf(await wholeHistory(owner, thread, 4)), [5, 6]);
  assert.deepEqual(await wholeHistory(owner, thread, 2 ** 31 - 1), []);
  for (const bad of ['afterSeq=-1', 'afterSeq=x', 'afterSeq=99999999999', 'cursor=x']) {
    await refused(owner.get(`${path}&${bad}`), 422);
  }
});

test('a bad message is refused with its reason, and holds up no other', async () => {
  const { thread, socket } = await newEnquiry(server, flat);
  const acks = await Promise.all(
    [
      ' \u200b\n',
      'क'.repeat(4001),
      { text: 'Hi', clientId: '1' },
      { text: 7 },
      'क'.repeat(4000),
    ].map((content) => say(socket, thread, content)),
  );
  assert.deepEqual(
    acks.map(({ error, seq }) => error?.code ?? seq),
    ['invalid', 'invalid', 'invalid', 'invalid', 1],
  );
  assert.match(acks[1].error.message, /4,000 characters/);
});

test('only its members can read, write in or mark a thread', async () => {
  const { thread, socket } = await newEnquiry(server, flat);
  await say(socket, thread, 'Hello');
  for (const outsider of [stranger, await server.moderator()]) {
    await refused(outsider.get(`/threads/${thread.id}`), 404);
    await refused(outsider.get(`/threads/${thread.id}/messages`), 404);
    await refused(outsider.post(`/threads/${thread.id}/read`, { seq: 1 }), 404);
    assert.equal((await say(await outsider.connect(), thread, 'Hi')).error.code, 'not_found');
  }
});

test('a photo is private to the two, and must be the sender’s own chat upload', async () => {
  const { seeker, thread, socket } = await newEnquiry(server, flat);
  for (const imageUrl of [await seeker.upload('photo'), await owner.upload('chat')]) {
    assert.equal((await say(socket, thread, { imageUrl })).error.code, 'invalid');
  }
  const imageUrl = await seeker.upload('chat');
  await refused(owner.get(imageUrl), 404);
  const message = { imageUrl, clientId: randomUUID() };
  assert.equal((await say(socket, thread, message)).seq, 1);
  assert.equal((await say(socket, thread, message)).seq, 1);

  await ok(owner.get(imageUrl));
  await refused(stranger.get(imageUrl), 404);
  await refused(server.nobody.get(imageUrl), 401);
});

test('unread counts fall with read marks, which never go back, and not with a reply', async () => {
  const { seeker, thread, socket } = await newEnquiry(server, flat);
  for (const text of ['One', 'Two', 'Three']) await say(ownerSocket, thread, text);
  await say(socket, thread, 'Written offline, before I saw those');
  const unread = async () => [
    (await ok(seeker.get(`/threads/${thread.id}`))).unreadCount,
    (await ok(seeker.get('/threads/unread'))).total,
  ];
  const readUpTo = (seq) => ok(seeker.post(`/threads/${thread.id}/read`, { seq }));
  assert.deepEqual(await unread(), [3, 3]);

  const marks = hear(ownerSocket, 'thread:read');
  await readUpTo(2);
  await readUpTo(1);
  assert.deepEqual(await unread(), [1, 1]);
  assert.deepEqual(await marks, [{ threadId: thread.id, userId: seeker.id, seq: 2 }]);

  await readUpTo(99);
  await say(ownerSocket, thread, 'Five');
  assert.deepEqual(await unread(), [1, 1]);
  assert.equal((await ok(owner.get(`/threads/${thread.id}`))).otherReadSeq, 4);
});

test('the list holds what I asked about and what I own, latest message first', async () => {
  const sunita = await server.landlord('Sunita Deshpande');
  const room = await postListing(server, sunita, { kind: 'flatmate', type: 'room' });
  const asked = await openThread(sunita, flat);
  const owned = await openThread(stranger, room, 'flatmate');
  server.clock.move(1000);
  await say(ownerSocket, asked, 'Come on Sunday');

  const first = await ok(sunita.get('/threads?limit=1'));
  const second = await ok(sunita.get(`/threads?limit=1&cursor=${first.nextCursor}`));
  assert.deepEqual(
    [...first.items, ...second.items].map((one) => [
      one.id,
      one.contextType,
      one.lastMessage?.text,
    ]),
    [
      [asked.id, 'listing', 'Come on Sunday'],
      [owned.id, 'flatmate', undefined],
    ],
  );
  assert.equal(second.nextCursor, null);
});
