import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE, SECOND } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { ok, refused, statusesOf } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const askForCode = (phone) => server.nobody.post('/auth/otp/request', { phone });
const verify = (phone, code) => server.nobody.post('/auth/otp/verify', { phone, code });

const phoneWithCode = async () => {
  const phone = server.newPhone();
  await ok(askForCode(phone));
  const code = server.sms.lastCodeFor(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
};

test('a code signs a new person in once, and is not stored as it was sent', async () => {
  const { phone, code } = await phoneWithCode();
  const stored = JSON.stringify(await server.db.rows(sql`select * from sign_in_codes`));
  assert.ok(!stored.includes(code) && !stored.includes(phone.slice(3)));

  const { user } = await ok(verify(phone, code));
  assert.deepEqual([user.phone, user.name, user.kycStatus], [phone, null, 'none']);
  await refused(verify(phone, code), 401);
});

test('one code verified twice at once gives one sign-in', async () => {
  const { phone, code } = await phoneWithCode();
  assert.deepEqual(await statusesOf([verify(phone, code), verify(phone, code)]), [200, 401]);
});

test('a code expires after five minutes', async () => {
  const { phone, code } = await phoneWithCode();
  await server.advance(5 * MINUTE);
  await refused(verify(phone, code), 401, 'code_expired');
});

test('five wrong tries end a code, also in parallel', async () => {
  const { phone, code, wrongCode } = await phoneWithCode();
  const tries = Array.from({ length: 8 }, () => verify(phone, wrongCode));
  assert.deepEqual(await statusesOf(tries), [401, 401, 401, 401, 401, 429, 429, 429]);

  const { status, headers } = await verify(phone, code);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) >= 1);
});

test('one number in three spellings has one limit and one account', async () => {
  await ok(askForCode('98000 00001'));
  await refused(askForCode('\u202a+91 98000-00001\u202c'), 429);
  const first = await ok(verify('०९८०००००००१', server.sms.lastCodeFor('+919800000001')));

  await server.advance(30 * SECOND);
  assert.equal((await server.signIn('+919800000001')).id, first.user.id);
});

test('a number gets five codes in a rolling hour', async () => {
  const phone = server.newPhone();
  for (let sent = 0; sent < 5; sent += 1) {
    await ok(askForCode(phone));
    await server.advance(MINUTE);
  }
  const { message } = await refused(askForCode(phone), 429);
  assert.equal(message, 'Too many codes were sent to this number. Try again in 55 minutes.');
  await server.advance(55 * MINUTE);
  await ok(askForCode(phone));
});

test('a landline is refused by its field', async () => {
  const { fields } = await refused(askForCode('020 2567 1234'), 422);
  assert.deepEqual(fields, { phone: 'Enter a 10-digit Indian mobile number.' });
});

test('a failing SMS gateway gives a 503, and a failing push gateway stops nobody', async (t) => {
  t.mock.method(server.parts.log, 'error', () => {});
  t.mock.method(server.push, 'registerDevice', () => Promise.reject(new Error('down')));
  const person = await server.signIn();
  assert.deepEqual((await ok(person.get('/me'))).pushTokens, []);

  t.mock.method(server.sms, 'sendCode', () => Promise.reject(new Error('down')));
  await refused(askForCode(server.newPhone()), 503, 'sms_unavailable');
});

test('a new person must give a name and city and accept the terms before they write', async () => {
  const person = await server.signIn();
  await refused(person.post('/kyc', {}), 403, 'profile_required');
  const { fields } = await refused(person.patch('/me', { name: 'आशा' }), 422);
  assert.deepEqual(Object.keys(fields), ['city', 'acceptedTerms']);

  const me = await ok(person.patch('/me', { name: '  आशा ', city: 'Pune', acceptedTerms: true }));
  assert.deepEqual([me.name, me.acceptedTerms], ['आशा', true]);
  await refused(person.post('/kyc', {}), 422);
});

test('an avatar is public while it is in use', async () => {
  const asha = await server.signUp('Asha Rao');
  const avatarUrl = await asha.upload();
  await refused(server.nobody.get(avatarUrl), 401);

  await ok(asha.patch('/me', { avatarUrl }));
  await ok(asha.patch('/me', { city: 'Mumbai' }));
  await ok(server.nobody.get(avatarUrl));

  await ok(asha.patch('/me', { avatarUrl: null }));
  await refused(server.nobody.get(avatarUrl), 401);
});
