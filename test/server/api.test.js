import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '../../rules/time.js';
import { createLog } from '../../server/src/core/log.js';
import { RATES } from '../../server/src/core/rates.js';
import { ok, refused } from '../support/client.js';
import { KHARADI } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const logLines = [];
const log = createLog('trace', { write: (line) => logLines.push(line) });
const server = await startTestServer({ log });
after(server.stop);

test('the OpenAPI document is made from the schemas that validate', async () => {
  const { paths, components } = await ok(server.nobody.get('/openapi.json'));
  const { rent } =
    paths['/listings'].post.requestBody.content['application/json'].schema.properties;
  assert.deepEqual(rent, { type: 'integer', minimum: 500, maximum: 1_000_000 });
  const { responses } = paths['/listings/{id}'].delete;
  assert.deepEqual(Object.keys(responses), ['2XX', 'default']);
  assert.equal(
    responses.default.content['application/json'].schema.$ref,
    '#/components/schemas/Refusal',
  );
  assert.deepEqual(components.schemas.Refusal.required, ['code', 'message']);
  assert.deepEqual(
    Object.keys(paths).filter((path) => path.startsWith('/dev')),
    [],
  );
});

test('logs hold no phone, code or token', async () => {
  const asha = await server.signUp('Asha Rao');
  await ok(asha.get(`/areas/search?q=${asha.phone.slice(3)}`));
  await refused(asha.get(`/nowhere/${asha.tokens.refreshToken}`), 404, 'not_found');

  const written = logLines.join('');
  assert.match(written, /\/auth\/otp\/verify/);
  assert.doesNotMatch(written, new RegExp(`\\b${server.sms.lastCodeFor(asha.phone)}\\b`));
  for (const secret of [asha.phone.slice(3), ...Object.values(asha.tokens)]) {
    assert.ok(!written.includes(secret));
  }
});

test('a call needs a token, but for health', async () => {
  await ok(server.nobody.get('/health'));
  await refused(server.nobody.get('/listings'), 401, 'signed_out');
});

test('past a rate, a refusal says when to try again', async () => {
  const bala = await server.signUp('Bala Menon');
  await server.advance(MINUTE - (server.clock.now() % MINUTE));
  const write = () => bala.delete(`/me/saved/${bala.id}`);
  for (let made = 0; made < RATES.write; made += 1) await ok(write());

  const { status, headers } = await write();
  assert.equal(status, 429);
  await server.advance(Number(headers.get('retry-after')) * 1000);
  await ok(write());
});

test('fraud checks leave the rate for estimates untouched', async () => {
  const dev = await server.signUp('Dev Patil');
  await server.advance(MINUTE - (server.clock.now() % MINUTE));
  const check = () => dev.post('/fraud/check', { text: 'Hello' });
  for (let made = 0; made < RATES.search; made += 1) await ok(check());
  await refused(check(), 429);
  await ok(dev.post('/ai/estimate', { ...KHARADI, type: 'PG', furnishing: 'full' }));
});

test("areas are found as they are typed, the user's city first", async () => {
  const chitra = await server.signUp('Chitra Sen');
  const firstFor = async (query) => (await ok(chitra.get(`/areas/search?${query}`))).items[0];
  const kharadi = await firstFor('q=khar&city=pune');
  assert.deepEqual([kharadi.name, kharadi.city], ['Kharadi', 'Pune']);
  assert.equal((await firstFor('q=khar&city=Mumbai')).city, 'Mumbai');
  assert.deepEqual(
    await ok(chitra.get(`/areas/nearest?lat=${kharadi.lat}&lon=${kharadi.lon}`)),
    kharadi,
  );
});

test('replies and refusals alike carry the headers that protect a browser', async () => {
  for (const url of ['/health', '/me', '/nowhere', '/posts/%ff']) {
    const { headers } = await server.api.inject(url);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['cache-control'], 'no-store');
    assert.match(headers['strict-transport-security'], /max-age=31536000/);

    const policy = headers['content-security-policy'];
    const strict = [
      "default-src 'self'",
      "script-src 'self'",
      "object-src 'none'",
      "frame-ancestors 'none'",
    ];
    for (const directive of strict) assert.ok(policy.split(';').includes(directive), directive);
    assert.doesNotMatch(policy, /\*|https?:|unsafe-eval/);
  }
});
