import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { MAX_BODY_LENGTH } from '../../rules/agreements.js';
import { MAX_UPLOAD_BYTES } from '../../rules/media.js';
import { MINUTE } from '../../rules/time.js';
import { RATES } from '../../server/src/core/rates.js';
import {
  MAX_BODY_BYTES,
  MAX_DEPTH,
  MAX_OPEN_BODY_BYTES,
  MAX_VALUES,
} from '../../server/src/http/bodies.js';
import { CROWDS, openCrowd } from '../../server/src/http/crowds.js';
import { TERMS } from '../support/agreements.js';
import { ok, refused, statusesOf } from '../support/client.js';
import { asUpload, plainPicture, pngClaiming } from '../support/pictures.js';
import { FORM, stall } from '../support/stalled.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const asha = await server.signUp('Asha Rao');
const photo = await plainPicture().jpeg().toBuffer();

const times = (length, make) => Array.from({ length }, make);
const check = (extra, person = asha) => person.post('/fraud/check', { text: 'Hello', extra });

// The server hears of a hang-up a moment after the client makes it.
const onceFree = async (call) => {
  const reply = await call();
  return reply.body.message?.startsWith('You have too many') ? onceFree(call) : ok(reply);
};

test('a body is refused past its size, depth or number of values', async () => {
  await ok(check('a'.repeat(MAX_BODY_BYTES - 100)));
  await refused(check('a'.repeat(MAX_BODY_BYTES)), 413, 'too_large');

  const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
  await ok(check(nested(MAX_DEPTH - 1)));
  assert.match((await refused(check(nested(MAX_DEPTH)), 422)).message, /levels deep/);

  await refused(check(times(MAX_VALUES, () => 0)), 413, 'too_large');
  await ok(check('\\"[{,'.repeat(MAX_VALUES)));
});

test('before signing in, only a small body is read', async () => {
  await refused(
    server.nobody.post('/auth/otp/request', { phone: '9'.repeat(MAX_OPEN_BODY_BYTES) }),
    413,
  );
});

test('an empty body of any type is no body, and any other must be JSON', async () => {
  const { id } = await server.signUp('Bala Menon');
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const headers = { 'content-type': type };
    await ok(asha.put(`/me/blocks/${id}`, undefined, headers));
    await ok(asha.delete(`/me/blocks/${id}`, undefined, headers));
    await ok(asha.post('/me/notifications/read', undefined, headers));
    assert.ok((await refused(asha.post('/fraud/check', undefined, headers), 422)).fields.text);
  }
  const asText = asha.post('/fraud/check', { text: 'Hello' }, { 'content-type': 'text/plain' });
  assert.match((await refused(asText, 422)).message, /Send JSON/);
});

test('a geohash of any length names a place in India, and none elsewhere', async () => {
  const kharadi = 'tek3yvb0k1zmq7rs';
  for (let length = 1; length <= kharadi.length; length += 1) {
    await ok(asha.get(`/listings?geohash=${kharadi.slice(0, length)}`));
    await ok(asha.get(`/items?geohash=${kharadi.slice(0, length)}`));
  }
  for (const london of ['g', 'gcpvj0']) await refused(asha.get(`/listings?geohash=${london}`), 422);
});

test('a time that PostgreSQL could not read is refused, in a cursor too', async () => {
  for (const time of [`2027-01-01T00:00:00.${'9'.repeat(200)}Z`, '0000-01-01T00:00:00Z']) {
    const cursor = Buffer.from(JSON.stringify([time, asha.id])).toString('base64url');
    await refused(asha.get(`/me/notifications?cursor=${cursor}`), 422);
    await refused(asha.post('/me/notifications/read', { upTo: time }), 422);
  }
});

test('a picture that would take too much memory is refused by its header', async () => {
  const bombs = [
    [await pngClaiming(40_000, 40_000), /110 megapixels/],
    [await pngClaiming(1_000_000, 100), /pixels long/],
    [await pngClaiming(10_000, 10_000, { progressive: true }), /for its format/],
  ];
  for (const [png, reason] of bombs) {
    assert.match((await refused(asha.post('/media', asUpload(png)), 413)).message, reason);
  }
});

test('a photo of the full 8 MB is taken, and so are 60 at once', async () => {
  await asha.upload('photo', Buffer.concat([photo], MAX_UPLOAD_BYTES));
  const statuses = await statusesOf(times(60, () => asha.post('/media', asUpload(photo))));
  assert.deepEqual(
    statuses,
    times(60, () => 201),
  );
});

test('an upload that says it is too large is refused before it is sent', async () => {
  const { answer, hangUp } = stall(server.url, asha, '/media', { ...FORM, length: 1e9 });
  assert.match(await answer, /^HTTP\/1.1 413 .*at most 8 MB/s);
  hangUp();
});

test("one person's agreements are limited in total size, when saved and when edited", async () => {
  const { id, body } = await ok(asha.post('/agreements', { fields: TERMS, body: 'Short.' }));
  const longest = { fields: TERMS, body: 'क'.repeat(MAX_BODY_LENGTH) };
  const statuses = await statusesOf(times(12, () => asha.post('/agreements', longest)));
  assert.deepEqual(statuses.slice(-2), [201, 409]);
  await refused(asha.patch(`/agreements/${id}`, longest), 409, 'limit_reached');
  assert.equal((await ok(asha.get(`/agreements/${id}`))).body, body);
});

const CROWDED = {
  uploads: ['/media', FORM, (person) => person.post('/media', asUpload(photo))],
  bodies: ['/agreements', {}, (person) => check('a'.repeat(50_000), person)],
};
for (const [crowd, [path, form, callAs]] of Object.entries(CROWDED)) {
  test(`one person's stalled ${crowd} are limited, and hold up nobody else`, async () => {
    const dev = await server.signUp('Dev Patil');
    const stalled = times(CROWDS[crowd].each + 1, () =>
      stall(server.url, dev, path, { ...form, length: 100_000 }),
    );
    assert.match(
      await Promise.race(stalled.map(({ answer }) => answer)),
      /^HTTP\/1.1 429 .*retry-after/s,
    );
    await ok(callAs(asha));

    for (const { hangUp } of stalled) hangUp();
    await onceFree(() => callAs(dev));
  });
}

test("a full node refuses everyone, and one person's pile does not go before another's turn", async () => {
  const crowd = openCrowd('documents');
  const places = times(CROWDS.documents.all, (_, user) => crowd.join(user));
  assert.throws(() => crowd.join('late'), { status: 503 });
  places.at(-1)();
  crowd.join('late');

  const order = [];
  await Promise.all([0, 0, 0, 1].map((user) => crowd.inTurn(user, () => order.push(user))));
  assert.deepEqual(order, [0, 1, 0, 0]);
});

test('a request that never finishes, or has endless headers, is refused in words', async () => {
  const { url, api } = await server.startNode();
  assert.ok(api.server.requestTimeout > 0 && api.server.headersTimeout < MINUTE);
  Object.assign(api.server, { requestTimeout: 1, headersTimeout: 1 });
  assert.match(
    await stall(url, asha, '/posts', { length: 10 }).answer,
    /^HTTP\/1.1 408 .*"too_slow"/s,
  );

  await refused(asha.get(`/areas/search?q=${'a'.repeat(20_000)}`), 431, 'too_large');
});

test('a person has only so many sockets, however fast they open them', async () => {
  const esha = await server.signUp('Esha Khan');
  const tries = await Promise.allSettled(
    times(CROWDS.sockets.each + 2, () => server.connect(esha.tokens.accessToken)),
  );
  assert.deepEqual(
    tries.flatMap(({ reason }) => reason?.data.code ?? []),
    ['too_often', 'too_often'],
  );

  const { value: socket } = tries.find(({ value }) => value);
  const closed = once(server.parts.live.io.sockets.sockets.get(socket.id).conn, 'close');
  socket.disconnect();
  await closed;
  await esha.connect();
});

test('socket events, known or not, are limited in rate and size', async () => {
  await server.advance(MINUTE - (server.clock.now() % MINUTE));
  const socket = await asha.connect();
  const acks = await Promise.all(times(RATES.socket + 1, () => socket.emitWithAck('constructor')));
  assert.deepEqual(
    acks.slice(-2).map(({ error }) => error.code),
    ['not_found', 'too_often'],
  );

  socket.emit('message:send', { text: 'a'.repeat(100_000) });
  assert.match((await once(socket, 'disconnect'))[0], /^transport/);
});
