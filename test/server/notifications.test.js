import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE, SECOND } from '../../rules/time.js';
import { ok, refused } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const tell = async (person, title) => {
  await server.advance(SECOND);
  await server.db.transaction((tx) =>
    server.parts.notifications.send(tx, person.id, { title, body: '', link: '/profile' }),
  );
  return (await ok(person.get('/me/notifications'))).items[0];
};

const unreadOf = async (person) => (await ok(person.get('/me/notifications/unread'))).count;

test('reading one lowers the count once, and only for its recipient', async () => {
  const [ira, sam] = [await server.signUp('Ira Shah'), await server.signUp('Sam Dsouza')];
  const first = await tell(ira, 'First');
  await tell(ira, 'Second');
  assert.deepEqual([await unreadOf(ira), await unreadOf(sam)], [2, 0]);

  const path = `/me/notifications/${first.id}/read`;
  await ok(sam.post(path));
  assert.equal(await unreadOf(ira), 2);
  assert.deepEqual(
    [await ok(ira.post(path)), await ok(ira.post(path))],
    [{ count: 1 }, { count: 1 }],
  );

  const { items } = await ok(ira.get('/me/notifications'));
  assert.deepEqual(
    items.filter(({ readAt }) => readAt).map(({ title }) => title),
    ['First'],
  );
});

test('marking all as read spares what came after the list was seen', async () => {
  const nina = await server.signUp('Nina Roy');
  await tell(nina, 'First');
  const newestSeen = await tell(nina, 'Second');
  await tell(nina, 'Third');

  const path = '/me/notifications/read';
  await refused(nina.post(path, { upTo: 'yesterday' }), 422);
  assert.deepEqual(await ok(nina.post(path, { upTo: newestSeen.createdAt })), { count: 1 });
  assert.deepEqual(await ok(nina.post(path)), { count: 0 });
});

test('a push is addressed only to the devices that are still signed in', async (t) => {
  const phone = await server.signUp('Dev Patil');
  await server.advance(MINUTE);
  const tablet = await server.signIn(phone.phone);
  await ok(server.nobody.post('/auth/logout', phone.tokens));

  const notify = t.mock.method(server.push, 'notify');
  await tell(tablet, 'Hello');
  await server.jobsDone();
  const { pushTokens } = await ok(tablet.get('/me'));
  assert.equal(pushTokens.length, 1);
  assert.deepEqual(notify.mock.calls[0].arguments[1].tokens, pushTokens);
});
