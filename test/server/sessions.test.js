import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time.js';
import { createClient, ok, refused } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const refresh = ({ refreshToken }) => server.nobody.post('/auth/refresh', { refreshToken });
const readProfile = ({ accessToken }, url = server.url) =>
  createClient(url, accessToken).get('/me');

test('an access token lasts 15 minutes and a refresh token 90 days', async () => {
  const { tokens } = await server.signUp('Asha Rao');
  await server.advance(14 * MINUTE);
  await ok(readProfile(tokens));
  await server.advance(MINUTE);
  await refused(readProfile(tokens), 401);

  await server.advance(89 * DAY);
  const renewed = await ok(refresh(tokens));
  await ok(readProfile(renewed));
  await server.advance(90 * DAY);
  await refused(refresh(renewed), 401);
});

test('a refresh token works until its successor is used; reuse then ends the sign-in', async () => {
  const { tokens: first } = await server.signUp('Bala Menon');
  await ok(refresh(first));
  const afterLostReply = await ok(refresh(first));
  const third = await ok(refresh(afterLostReply));
  await ok(readProfile(third));

  await refused(refresh(first), 401);
  await refused(refresh(third), 401);
  await refused(readProfile(third), 401);
});

test('signing out acts at once on every node, and leaves other devices alone', async () => {
  const otherNode = await server.startNode();
  const phone = await server.signUp('Chitra Sen');
  await server.advance(MINUTE);
  otherNode.standIns.clock.move(server.clock.now() - Date.now());
  const tablet = await server.signIn(phone.phone);
  const [phoneSocket, tabletSocket] = [await phone.connect(otherNode.url), await tablet.connect()];
  assert.equal((await ok(readProfile(phone.tokens, otherNode.url))).pushTokens.length, 2);

  const closed = once(phoneSocket, 'disconnect');
  await ok(server.nobody.post('/auth/logout', phone.tokens));
  await closed;

  await refused(readProfile(phone.tokens), 401);
  await refused(readProfile(phone.tokens, otherNode.url), 401);
  await assert.rejects(server.connect(phone.tokens.accessToken), {
    message: 'Sign in to continue.',
  });
  assert.equal((await ok(tablet.get('/me'))).pushTokens.length, 1);
  assert.ok(tabletSocket.connected);
});

test('a socket is not let in by a token that was signed out while it was being read', async (t) => {
  const { tokens } = await server.signUp('Dev Patil');
  const { row } = server.db;
  const readThenSignOut = async (query) => {
    const caller = await row(query);
    await ok(server.nobody.post('/auth/logout', tokens));
    return caller;
  };
  t.mock.method(server.db, 'row', readThenSignOut, { times: 1 });
  await assert.rejects(server.connect(tokens.accessToken), { message: 'Sign in to continue.' });
});
