import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { io } from 'socket.io-client';
import { MINUTE } from '../../rules/time.js';
import { RATES } from '../../server/src/core/rates.js';
import { networkOf } from '../../server/src/http/addresses.js';
import { ok, refused } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const [direct, proxied] = await Promise.all([
  startTestServer(),
  startTestServer({ trustProxy: ['127.0.0.1', '10.0.0.0/8'] }),
]);
after(() => Promise.all([direct.stop(), proxied.stop()]));

const [NOISY, QUIET] = ['203.0.113.7', '203.0.113.8'];
const from = (chain) => ({ 'x-forwarded-for': chain });

const useUp = async (server, rate, caller) => {
  server.clock.move(MINUTE - (server.clock.now() % MINUTE));
  for (let made = 0; made < RATES[rate]; made += 1) await server.parts.rates.count(rate, caller);
};

const socketRefusal = ({ url }, extraHeaders) =>
  new Promise((resolve) => {
    const socket = io(url, { transports: ['websocket'], forceNew: true, extraHeaders });
    socket.on('connect_error', (error) => {
      socket.disconnect();
      resolve(error.data?.code ?? error.type);
    });
  });

test('with no proxy set, a forwarding header changes nothing', async () => {
  await useUp(direct, 'open', '127.0.0.1');
  await refused(direct.nobody.get('/health', undefined, from(QUIET)), 429);
  assert.equal(await socketRefusal(direct, from(QUIET)), 'too_often');
});

test('behind proxies, the client is the last address that is not one of them', async () => {
  await useUp(proxied, 'open', NOISY);
  for (const chain of [
    NOISY,
    `${QUIET}, ${NOISY}`,
    `${QUIET}, ${NOISY}, 10.1.2.3`,
    `::ffff:${NOISY}`,
  ]) {
    await refused(proxied.nobody.get('/health', undefined, from(chain)), 429);
    assert.equal(await socketRefusal(proxied, from(chain)), 'too_often');
  }
  await ok(proxied.nobody.get('/health', undefined, from(`${NOISY}, ${QUIET}`)));
  assert.equal(await socketRefusal(proxied, from(QUIET)), 'signed_out');
});

test('an address opens only so many connections, before it shows any token', async () => {
  await useUp(proxied, 'connect', NOISY);
  assert.equal(await socketRefusal(proxied, from(NOISY)), 'TransportError');
});

test("an IPv6 subscriber's whole network is one address", async () => {
  await useUp(proxied, 'open', networkOf('2001:db8:0:1::1'));
  await refused(proxied.nobody.get('/health', undefined, from('2001:DB8:0:1:a:b:c:d')), 429);
  await ok(proxied.nobody.get('/health', undefined, from('2001:db8:0:2::1')));
});

test('bad tokens count against an address, and its signed-in people carry on', async () => {
  direct.clock.move(MINUTE);
  const asha = await direct.signUp('Asha Rao');
  await useUp(direct, 'open', '127.0.0.1');
  await refused(direct.nobody.get('/me', undefined, { authorization: 'Bearer guess' }), 429);
  await refused(direct.nobody.get('/nowhere'), 429);
  await ok(asha.get('/me'));
  await asha.connect();

  await useUp(direct, 'read', asha.id);
  await refused(asha.get('/moderation/cases'), 429);
});
