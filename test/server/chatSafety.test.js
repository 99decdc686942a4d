import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { ALERT_GAP } from '../../rules/chat.js';
import { sql } from '../../server/src/core/sql.js';
import {
  hear,
  newChat,
  newEnquiry,
  openThread,
  say,
  textsOf,
  wholeHistory,
} from '../support/chat.js';
import { ok, refused } from '../support/client.js';
import { postItem } from '../support/items.js';
import { postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { db } = server;
const moderator = await server.moderator();

const view = (person, thread) => ok(person.get(`/threads/${thread.id}`));

const chatPushesTo = async ({ id }) => {
  await server.jobsDone();
  const isChat = ({ title }) => title.startsWith('Message from');
  return server.push
    .sentTo(id)
    .filter(isChat)
    .map(({ body }) => body);
};

const skipWaits = () =>
  db.rows(sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now())`);

test('a block closes every thread between the two, both ways, on open sockets', async () => {
  const { owner, flat, seeker, thread, socket } = await newChat(server);
  const second = await openThread(seeker, await postListing(server, owner));
  const unasked = await postListing(server, owner);
  const hello = { text: 'Hello', clientId: randomUUID() };
  const ack = await say(socket, thread, hello);
  assert.deepEqual(await chatPushesTo(owner), ['Hello']);

  const ownerSocket = await owner.connect();
  const told = [socket, ownerSocket].map((one) => hear(one, 'thread:blocked', 2));
  await ok(owner.put(`/me/blocks/${seeker.id}`));
  for (const events of await Promise.all(told)) {
    assert.deepEqual(new Set(events), new Set([{ threadId: thread.id }, { threadId: second.id }]));
  }

  const before = await ok(owner.get('/threads'));
  for (const sender of [socket, ownerSocket]) {
    assert.equal((await say(sender, second, 'Still there?')).error.code, 'blocked');
  }
  for (const { id } of [flat, unasked]) {
    await refused(
      seeker.post('/threads', { contextType: 'listing', contextId: id }),
      403,
      'blocked',
    );
  }
  assert.deepEqual(await ok(owner.get('/threads')), before);
  assert.deepEqual(await chatPushesTo(owner), ['Hello']);
  assert.deepEqual(await say(socket, thread, hello), ack);
  assert.deepEqual(textsOf(await wholeHistory(seeker, thread)), ['Hello']);
  assert.equal((await view(seeker, thread)).closedReason, 'blocked');
  assert.equal((await view(owner, thread)).closedReason, 'blocked_by_me');

  const lifted = hear(socket, 'thread:unblocked', 2);
  await ok(owner.delete(`/me/blocks/${seeker.id}`));
  await lifted;
  assert.equal((await say(socket, thread, 'Thanks')).seq, 2);
});

test('a thread stays readable when its listing is paused, deleted or erased, and says so', async () => {
  const { owner, flat, seeker, thread, socket } = await newChat(server);
  const steps = [
    [() => ok(owner.post(`/listings/${flat.id}/pause`)), 'paused', '2 BHK in Kharadi'],
    [() => ok(owner.delete(`/listings/${flat.id}`)), 'deleted', '2 BHK in Kharadi'],
    [() => db.rows(sql`delete from listings where id = ${flat.id}`), 'deleted', null],
  ];
  for (const [change, availability, title] of steps) {
    await change();
    await say(socket, thread, availability);
    const { context, lastMessage } = await view(seeker, thread);
    assert.deepEqual(context, { availability, title, price: null, photo: null });
    assert.equal(lastMessage.text, availability);
  }
});

test('a deleted person’s messages stay as "Deleted user", without their photos', async () => {
  const { owner, seeker, thread, socket } = await newChat(server);
  await say(socket, thread, { text: 'My sofa', imageUrl: await seeker.upload('chat') });
  await server.jobsDone();
  const ownerSocket = await owner.connect();
  for (const step of [sql`update users set first_name = null`, sql`delete from users`]) {
    await db.rows(sql`${step} where id = ${seeker.id}`);
    const [{ text, senderName, senderId, imageUrl }] = await wholeHistory(owner, thread);
    assert.deepEqual(
      [text, senderName, senderId, imageUrl],
      ['My sofa', 'Deleted user', null, null],
    );
    const { other, memberIds, closedReason } = await view(owner, thread);
    assert.deepEqual([other, memberIds, closedReason], [null, [owner.id, null], 'deleted']);
    assert.equal((await say(ownerSocket, thread, 'Hello?')).error.code, 'chat_closed');
  }
});

test('the other member is told when an account is suspended', async () => {
  const { owner, seeker, thread, socket } = await newChat(server);
  await server.parts.accounts.update(db, owner.id, { suspendedAt: new Date() });
  assert.equal((await view(seeker, thread)).closedReason, 'suspended');
  assert.match((await say(socket, thread, 'Hello?')).error.message, /suspended/);
});

for (const decision of ['approve', 'reject']) {
  test(`moderators read a thread only from a member’s report until they ${decision}`, async () => {
    const { owner, seeker, thread, socket } = await newChat(server);
    const imageUrl = await seeker.upload('chat');
    await Promise.all(Array.from({ length: 100 }, (_, index) => say(socket, thread, `${index}`)));
    const { id, sentAt } = await say(socket, thread, { imageUrl });
    const shown = () => server.parts.handedIn.flaggable.thread.find(db, thread.id);
    const assertShut = async () => {
      await refused(moderator.get(imageUrl), 404);
      assert.deepEqual((await shown()).messages, []);
    };

    const report = { targetType: 'thread', targetId: thread.id, reason: 'Abusive' };
    await refused(moderator.post('/flags', report), 404);
    await assertShut();

    await ok(owner.post('/flags', report));
    await ok(moderator.get(imageUrl));
    const { messages, authorId } = await shown();
    assert.deepEqual([messages.length, messages[0].text, authorId], [100, '1', seeker.id]);
    const sender = { senderId: seeker.id, senderName: 'Asha' };
    assert.deepEqual(messages.at(-1), { id, sentAt, imageUrl, text: null, ...sender });

    await ok(server.decide(thread.id, decision, { note: 'Be polite.' }));
    await assertShut();
  });
}

test('a queue refresh that races the decision leaves a thread’s photos shut', async () => {
  const { owner, seeker, thread, socket } = await newChat(server);
  await ok(owner.post('/flags', { targetType: 'thread', targetId: thread.id, reason: 'Spam' }));
  const imageUrl = await seeker.upload('chat');
  await say(socket, thread, { imageUrl });
  await ok(moderator.get(imageUrl));

  const decideOnceCaseIsRead = async (query) => {
    const row = await db.row(query);
    if (query.text.includes('moderation_cases')) await ok(server.decide(thread.id, 'approve'));
    return row;
  };
  await server.parts.handedIn.flaggable.thread.find(
    { ...db, row: decideOnceCaseIsRead },
    thread.id,
  );
  await refused(moderator.get(imageUrl), 404);
});

test('someone who is away gets one push and one inbox row for a burst', async () => {
  const { owner, thread, socket } = await newChat(server);
  await Promise.all(['Hello', 'Is it free?'].map((text) => say(socket, thread, text)));
  assert.deepEqual(await chatPushesTo(owner), ['Hello']);
  await say(socket, thread, 'From March');
  assert.deepEqual(await chatPushesTo(owner), ['Hello']);

  server.clock.move(ALERT_GAP);
  await say(socket, thread, 'Are you there?');
  assert.deepEqual(await chatPushesTo(owner), ['Hello', 'Are you there?']);

  await ok(owner.post(`/threads/${thread.id}/read`, { seq: 4 }));
  await say(socket, thread, 'You read it!');
  assert.equal((await chatPushesTo(owner)).length, 3);
  const { items } = await ok(owner.get('/me/notifications'));
  assert.deepEqual(
    items.filter(({ link }) => link === `/chat/${thread.id}`).map(({ readAt }) => Boolean(readAt)),
    [false, true, true],
  );
});

test('someone connected is pushed only what they leave unread', async () => {
  const { owner, flat, thread, socket } = await newChat(server);
  const other = await newEnquiry(server, flat, 'Bala Menon');
  await owner.connect();
  await say(socket, thread, 'Read at once');
  await say(other.socket, other.thread, 'Left unread');
  assert.deepEqual(await chatPushesTo(owner), []);

  await ok(owner.post(`/threads/${thread.id}/read`, { seq: 1 }));
  await skipWaits();
  assert.deepEqual(await chatPushesTo(owner), ['Left unread']);
});

test('someone on another node hears live, and is pushed once their app goes', async (t) => {
  const { owner, thread, socket } = await newChat(server);
  const node = await server.startNode();
  const ownerSocket = await owner.connect(node.url);
  // One event each way shows that the nodes have found each other.
  const reply = hear(socket, 'message:new');
  await say(ownerSocket, thread, 'Ask away');
  await reply;
  const mark = hear(ownerSocket, 'thread:read');
  await ok(owner.post(`/threads/${thread.id}/read`, { seq: 1 }));
  await mark;

  const text = 'क'.repeat(4000);
  const heard = hear(ownerSocket, 'message:new');
  await say(socket, thread, text);
  assert.deepEqual(textsOf(await heard), [text]);
  assert.deepEqual([...(await chatPushesTo(owner)), ...node.standIns.push.sentTo(owner.id)], []);

  const pushed = new Promise((resolve) => {
    for (const { push } of [server, node.standIns]) {
      t.mock.method(push, 'notify', async (userId, { body }) => resolve([userId, body]));
    }
  });
  ownerSocket.disconnect();
  assert.deepEqual(await pushed, [owner.id, `${'क'.repeat(120)}…`]);
});

test('a chat about an item says when it is sold, and no new one starts', async () => {
  const seller = await server.verified('Rohan Kale');
  const [buyer, latecomer] = [await server.signUp('Asha Rao'), await server.signUp('Bala Menon')];
  const { id, title, price, photos } = await postItem(server, seller);
  const thread = await openThread(buyer, { id }, 'item');
  assert.deepEqual(thread.context, { availability: 'available', title, price, photo: photos[0] });

  await ok(seller.post(`/items/${id}/sold`));
  assert.equal((await openThread(buyer, { id }, 'item')).context.availability, 'sold');
  await refused(latecomer.post('/threads', { contextType: 'item', contextId: id }), 404);
});

test('a chat shows an edited title only once it has passed review', async () => {
  const [seller, buyer] = [await server.verified('Rohan Kale'), await server.signUp('Asha Rao')];
  const item = await postItem(server, seller);
  const thread = await openThread(buyer, item, 'item');

  const title = 'Fridge, pay 500 token to book';
  await ok(seller.patch(`/items/${item.id}`, { title }));
  await server.jobsDone();
  assert.equal((await view(buyer, thread)).context.title, item.title);

  await ok(server.decide(item.id, 'approve'));
  assert.equal((await view(buyer, thread)).context.title, title);
});
