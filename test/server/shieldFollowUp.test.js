import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { IN_REVIEW } from '../../rules/publishing.js';
import { DAY } from '../../rules/time.js';
import { newChat, newEnquiry, openThread, say } from '../support/chat.js';
import { ok, refused } from '../support/client.js';
import { confirmFraud, fileFraudReport, overturnFraud } from '../support/fraud.js';
import { postItem } from '../support/items.js';
import { postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const noticesTo = async (person) => {
  await server.jobsDone();
  const { items } = await ok(person.get('/me/notifications'));
  return items.map(({ title }) => title).filter((title) => /Do not pay|withdrawn/.test(title));
};

test('a confirmed number’s account, listings and items wait for a person', async () => {
  const { owner, flat, seeker } = await newChat(server);
  const [item, paused] = [await postItem(server, owner), await postListing(server, owner)];
  await ok(owner.post(`/listings/${paused.id}/pause`));
  await fileFraudReport(seeker, { phone: owner.phone });
  await ok(seeker.get(`/listings/${flat.id}`));

  await confirmFraud(server, { phone: owner.phone });
  await refused(seeker.get(`/listings/${flat.id}`), 404);
  await refused(seeker.get(`/items/${item.id}`), 404);
  await refused(seeker.get(flat.photos[0]), 404);

  await ok(owner.post(`/listings/${flat.id}/pause`));
  for (const { id } of [flat, paused]) await ok(owner.post(`/listings/${id}/resume`));
  await ok(owner.patch(`/items/${item.id}`, { price: 900 }));
  const fresh = await postListing(server, owner);
  assert.equal(fresh.status, IN_REVIEW);
  for (const { id } of [owner, flat, paused, item, fresh]) {
    assert.match((await server.openCaseOn(id)).reasons.join(), /fraud report .* was confirmed/);
  }

  await ok(server.decide(flat.id, 'approve'));
  await ok(seeker.get(`/listings/${flat.id}`));
  await ok(server.decide(owner.id, 'approve'));
});

test('those who chatted with it in the last 30 days are told once, and again if it is cleared', async () => {
  const { owner, flat, ...longAgo } = await newChat(server);
  await say(longAgo.socket, longAgo.thread, 'Hello');
  server.clock.move(2 * DAY);
  const recent = await newEnquiry(server, flat);
  const second = await openThread(recent.seeker, await postListing(server, owner));
  for (const thread of [recent.thread, second]) await say(recent.socket, thread, 'Hello');
  const silent = await newEnquiry(server, flat);
  const everyone = [owner, longAgo.seeker, recent.seeker, silent.seeker, await server.moderator()];
  for (const days of [15, 14]) {
    server.clock.move(days * DAY);
    for (const person of everyone) await ok(person.get('/me'));
  }

  const report = await confirmFraud(server, { phone: owner.phone });
  await confirmFraud(server, { phone: owner.phone });
  assert.deepEqual(await noticesTo(recent.seeker), ['Do not pay Rajesh']);
  assert.equal(server.push.sentTo(recent.seeker.id).length, 1);
  for (const { seeker } of [longAgo, silent]) assert.deepEqual(await noticesTo(seeker), []);

  server.clock.move(DAY);
  await overturnFraud(server, report, owner);
  assert.deepEqual(await noticesTo(recent.seeker), [
    'Our warning about Rajesh is withdrawn',
    'Do not pay Rajesh',
  ]);
  assert.match((await server.openCaseOn(flat.id)).reasons.join(), /has been cleared/);
});
