import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { EVIDENCE_HOLD } from '../../rules/privacy.js';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { hear, newEnquiry, say } from '../support/chat.js';
import { idsIn, ok, refused } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { emptyCell, flagTogether, writePost } from '../support/neighbourhood.js';
import { addProperty, invite } from '../support/tenancy.js';
import { startTestServer } from '../support/testServer.js';
import { dumpEverything, findTraces, MEDIA_STORE } from '../support/traces.js';

let server, moderator, landlord, listing;

before(async () => {
  server = await startTestServer();
  moderator = await server.moderator();
  landlord = await server.landlord('Rajesh Kulkarni');
  listing = await postListing(server, landlord);
});
after(() => server.stop());

const tablesHolding = async (...traces) =>
  Object.keys(findTraces(await dumpEverything(server), traces)).sort();
const tablesKnowing = ({ id, phone }) => tablesHolding(id, phone.slice(3));
const tablesWithHashOf = (person) =>
  tablesHolding(server.parts.accounts.identityOf(person).phoneHash);

const comeBack = async ({ phone }) => {
  server.clock.move(MINUTE);
  return server.signIn(phone);
};

const changeStanding = ({ id }, action) =>
  moderator.post(`/moderation/people/${id}/${action}`, { reason: 'Asked for money up front.' });

const readCase = (id) => ok(moderator.get(`/moderation/cases/${id}`));

test('deleting signs out every device and socket, and tells the other side of a chat', async () => {
  const { seeker, thread, socket } = await newEnquiry(server, listing);
  const otherDevice = await comeBack(seeker);
  const owners = await landlord.connect();
  const events = Promise.all([hear(owners, 'thread:closed'), hear(socket, 'disconnect')]);

  assert.equal((await seeker.delete('/me')).status, 204);
  assert.deepEqual((await events)[0], [{ threadId: thread.id }]);
  await refused(seeker.get('/me'), 401);
  await refused(otherDevice.get('/me'), 401);
  assert.equal((await say(owners, thread, 'Hello?')).error.code, 'chat_closed');
});

test('a chat is erased once both of its members have gone', async () => {
  const owner = await server.landlord('Sunil Shah');
  const { seeker, thread, socket } = await newEnquiry(server, await postListing(server, owner));
  await say(socket, thread, 'Is it free?');
  await Promise.all([ok(owner.delete('/me')), ok(seeker.delete('/me'))]);
  await server.advance(2 * HOUR);
  assert.deepEqual(await tablesHolding(thread.id), []);
});

test("the number starts a new, empty account, which the old one's purge leaves alone", async () => {
  const old = await server.verified('Asha Rao');
  const property = await addProperty(landlord);
  await ok(invite(landlord, property, old.phone));
  await ok(old.delete('/me'));

  const fresh = await comeBack(old);
  const { id, name, kycStatus } = await ok(fresh.get('/me'));
  assert.notEqual(id, old.id);
  assert.deepEqual([name, kycStatus, await idsIn(fresh.get('/me/invites'))], [null, 'none', []]);

  const sent = await ok(invite(landlord, property, old.phone));
  await server.advance(2 * HOUR);
  assert.deepEqual(await tablesHolding(old.id), []);
  assert.deepEqual(await idsIn(fresh.get('/me/invites')), [sent.id]);
});

test('a block outlasts deleting and returning', async () => {
  const pest = await server.signUp('Dev Patil');
  await ok(landlord.put(`/me/blocks/${pest.id}`));
  await ok(pest.delete('/me'));
  assert.deepEqual(await idsIn(landlord.get('/me/blocks')), []);
  await server.advance(2 * HOUR);
  assert.deepEqual(await tablesKnowing(pest), []);
  assert.deepEqual(await tablesWithHashOf(pest), ['blocked_numbers']);

  const again = await server.signUp('Deva P', { phone: pest.phone });
  const context = { contextType: 'listing', contextId: listing.id };
  await refused(again.post('/threads', context), 403, 'blocked');
});

test('a suspended person can export and delete, and is still suspended on returning', async () => {
  const person = await server.signUp('Dev Patil');
  await ok(changeStanding(person, 'suspend'));
  assert.equal((await ok(person.get('/me/export'))).profile.isSuspended, true);
  assert.match((await ok(person.get('/grievance-contact'))).contact, /Grievance Officer/);
  await ok(person.delete('/me'));
  await server.advance(2 * HOUR);
  assert.deepEqual(await tablesKnowing(person), []);
  assert.deepEqual(await tablesWithHashOf(person), ['suspended_numbers']);

  await ok((await comeBack(person)).delete('/me'));
  const third = await comeBack(person);
  await refused(third.get('/listings'), 403, 'suspended');

  await ok(changeStanding(third, 'restore'));
  await ok(third.delete('/me'));
  assert.equal((await ok((await comeBack(person)).get('/me'))).isSuspended, false);
});

test('an open report keeps its evidence, and its subject can still be suspended', async () => {
  const cheat = await server.signUp('Dev Patil');
  const post = await writePost(cheat, emptyCell(), { images: [await cheat.upload()] });
  await flagTogether([landlord], 'post', post);
  await ok(cheat.delete('/me'));
  await server.advance(DAY);

  const { details } = await readCase((await server.openCaseOn(post.id)).id);
  assert.equal(details.text, post.text);
  await ok(moderator.get(details.photos[0]));
  await ok(changeStanding(cheat, 'suspend'));
  await refused(changeStanding(cheat, 'restore'), 409, 'account_deleted');
  await ok(server.decide(post.id, 'approve'));
  await refused(landlord.get(`/posts/${post.id}`), 404);
  await server.jobsDone();
  assert.deepEqual(server.push.sentTo(cheat.id), []);

  await server.advance(HOUR);
  assert.deepEqual(await tablesKnowing(cheat), []);
  assert.deepEqual(await tablesWithHashOf(cheat), ['suspended_numbers']);
});

test('a report that nobody decides outlasts the purge, and finds them on their return', async () => {
  const cheat = await server.signUp('Dev Patil');
  await flagTogether([landlord], 'user', cheat);
  const { id } = await server.openCaseOn(cheat.id);
  await ok(cheat.delete('/me'));
  await server.advance(EVIDENCE_HOLD);
  assert.deepEqual(await tablesKnowing(cheat), []);
  assert.equal((await readCase(id)).status, 'open');

  const again = await server.signUp('Deva Pawar', { phone: cheat.phone });
  const { subjectId, details } = await readCase(id);
  assert.deepEqual([subjectId, details.title], [again.id, 'Deva Pawar']);
  await ok(server.decide(again.id, 'approve'));
  await server.advance(2 * HOUR);
  assert.deepEqual(await tablesWithHashOf(cheat), []);
});

test('someone with no profile can export and delete, and 30 days alone erase them', async () => {
  const newcomer = await server.signIn();
  assert.equal((await ok(newcomer.get('/me/export'))).profile.phone, newcomer.phone);
  await ok(newcomer.get('/grievance-contact'));
  await ok(newcomer.delete('/me'));
  await server.advance(30 * DAY);
  assert.deepEqual([await tablesKnowing(newcomer), await tablesWithHashOf(newcomer)], [[], []]);
});

test('a purge that fails is tried again, and holds up nobody else', async (t) => {
  const [stuck, next] = [await server.signUp('Asha Rao'), await server.signUp('Bala Menon')];
  const uploadId = (await next.upload()).slice('/media/'.length);
  await ok(stuck.delete('/me'));
  await ok(next.delete('/me'));
  server.clock.move(2 * HOUR);

  const { disk, handedIn, privacy } = server.parts;
  t.mock.method(handedIn.personal.chat, 'erase', async (tx, { id }) =>
    assert.notEqual(id, stuck.id),
  );
  t.mock.method(disk, 'delete', async () => assert.fail('The store is down'));
  await assert.rejects(privacy.purge());
  assert.deepEqual([await tablesKnowing(stuck), await tablesKnowing(next)], [['users'], []]);
  assert.deepEqual(await tablesHolding(uploadId), ['media', MEDIA_STORE]);

  t.mock.restoreAll();
  await server.advance(HOUR);
  assert.deepEqual(await tablesHolding(stuck.id, uploadId), []);
});

test('an ad keeps its picture when the moderator who made it leaves', async () => {
  const leaver = await server.newModerator();
  const ad = {
    title: 'Movers',
    imageUrl: await leaver.upload(),
    linkUrl: 'https://movers.example',
  };
  await ok(leaver.post('/moderation/ads', ad));
  await ok(leaver.delete('/me'));
  await server.advance(2 * HOUR);
  assert.deepEqual(await tablesKnowing(leaver), []);
  await ok(server.nobody.get(ad.imageUrl));
});
