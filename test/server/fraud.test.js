import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../../rules/time.js';
import { RATES } from '../../server/src/core/rates.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { confirmFraud, fileFraudReport, searchFraud, STORY, SUMMARY } from '../support/fraud.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const moderator = await server.moderator();
const seeker = await server.signUp('Sana Khan');

const entriesFor = async (q) => (await ok(searchFraud(seeker, q))).items;
const namesFor = async (q) => (await entriesFor(q)).map(({ name }) => name);
const confirm = ({ id }, details) =>
  server.decide(id, 'approve', { publicSummary: SUMMARY, ...details });

test('a report is only its reporter’s until confirmed, and then only its summary shows', async () => {
  const bala = await server.signUp('Bala Menon');
  const report = await fileFraudReport(bala, { phone: '098000-00001' });
  assert.deepEqual([report.phone, report.status], ['+919800000001', 'pending']);
  assert.deepEqual(await idsIn(bala.get('/me/fraud-reports')), [report.id]);
  assert.deepEqual(await idsIn(seeker.get('/me/fraud-reports')), []);
  assert.deepEqual(await entriesFor('9800000001'), []);

  await ok(confirm(report, { note: 'Seen in March too.' }));
  for (const q of ['98000 00001', '+91-9800000001', '\u202a0091 98000 00001', '९८००० ००००१']) {
    const [entry] = await entriesFor(q);
    assert.deepEqual(
      [entry.phone, entry.reportCount, entry.summaries],
      [report.phone, 1, [SUMMARY]],
    );
    assert.ok(entry.lastConfirmedAt);
    assert.doesNotMatch(JSON.stringify(entry), new RegExp(`${bala.id}|Baner|media|March`));
  }
  assert.deepEqual(await entriesFor('9800000002'), []);
  const told = [await ok(bala.get('/me/fraud-reports')), await ok(bala.get('/me/notifications'))];
  assert.equal(told[1].items[0].title, 'Your fraud report is confirmed');
  assert.doesNotMatch(JSON.stringify(told), /March/);

  await ok(moderator.get(report.evidence[0]));
  await refused(seeker.get(report.evidence[0]), 404);
});

test('a report names someone else, with the reporter’s own evidence', async () => {
  const faultsOf = async (fields) => {
    const reply = seeker.post('/fraud-reports', { description: STORY, ...fields });
    return Object.keys((await refused(reply, 422)).fields);
  };
  assert.deepEqual(await faultsOf({ phone: ' ', name: '' }), ['phone']);
  assert.deepEqual(await faultsOf({ phone: seeker.phone }), ['phone']);
  assert.deepEqual(await faultsOf({ upiId: 'ravi@gmail.com' }), ['upiId']);
  assert.deepEqual(await faultsOf({ name: 'Ravi 98000 00003' }), ['name']);
  for (const url of [await seeker.upload('photo'), await moderator.upload('evidence')]) {
    assert.deepEqual(await faultsOf({ name: 'Ravi', evidence: [url] }), ['evidence']);
  }
});

test('five reports in a rolling day, in parallel too', async () => {
  const chitra = await server.signUp('Chitra Sen');
  const send = () => chitra.post('/fraud-reports', { name: 'Ravi', description: STORY });
  const statuses = await statusesOf(Array.from({ length: 7 }, send));
  assert.deepEqual(statuses, [201, 201, 201, 201, 201, 429, 429]);
  server.clock.move(21 * HOUR);
  assert.match((await refused(send(), 429)).message, /Try again in 3 hours/);
  server.clock.move(3 * HOUR);
  await ok(send());
});

test('confirming needs an identifier, evidence and a summary that unmasks nobody', async () => {
  const dev = await server.signUp('Dev Shah');
  const nameOnly = await fileFraudReport(dev, { name: 'Zubin Contractor' });
  assert.match((await refused(confirm(nameOnly), 422)).message, /phone number or UPI ID/);
  const unproven = await fileFraudReport(dev, { phone: '9800000004', evidence: [] });
  assert.match((await refused(confirm(unproven), 422)).message, /evidence/);
  const whole = await fileFraudReport(dev, { phone: '9800000004' });
  for (const publicSummary of ['', 'Calls from 98000 00004.']) {
    assert.ok((await refused(confirm(whole, { publicSummary }), 422)).fields.publicSummary);
  }

  const note = 'The screenshot shows no payment.';
  await ok(server.decide(whole.id, 'reject', { note }));
  const [latest] = (await ok(dev.get('/me/fraud-reports'))).items;
  assert.deepEqual([latest.status, latest.dismissReason], ['dismissed', note]);
  assert.deepEqual(await entriesFor('9800000004'), []);
  assert.deepEqual(await entriesFor('Zubin'), []);

  const { describe } = server.parts.handedIn.cases.fraud;
  const shown = await describe(server.db, await server.openCaseOn(unproven.id));
  assert.deepEqual(
    [shown.reports[0].reporter.firstName, shown.related[0].id, shown.lacking, shown.reporterRecord],
    ['Dev', whole.id, 'evidence', { pending: 2, confirmed: 0, dismissed: 1 }],
  );
});

test('a moderator decides neither their own report nor one that names them', async () => {
  for (const report of [
    await fileFraudReport(moderator, { phone: '9800000005' }),
    await fileFraudReport(seeker, { phone: moderator.phone }),
    await fileFraudReport(seeker, { upiId: `${moderator.phone.slice(3)}@ybl` }),
  ]) {
    await refused(server.decide(report.id, 'reject', { note: 'No.' }), 403, 'own_case');
    assert.ok(await server.openCaseOn(report.id));
  }
});

test('the count is of different reporters', async () => {
  const by = await server.signUp('Esha Das');
  const phone = '9800000006';
  await confirmFraud(server, { phone, by });
  await confirmFraud(server, { phone, upiId: `${phone}@ybl`, by });
  await confirmFraud(server, { phone, publicSummary: 'Asked for a gate pass fee.' });
  const [entry, ...others] = await entriesFor(phone);
  assert.deepEqual(
    [entry.reportCount, entry.summaries, others],
    [2, ['Asked for a gate pass fee.', SUMMARY], []],
  );
});

test('a UPI ID matches exactly, and by the mobile number that it starts with', async () => {
  await confirmFraud(server, { name: 'One', upiId: ' Flat.Owner@OKAXIS' });
  await confirmFraud(server, { name: 'Two', upiId: '9800000007-2@ybl' });
  await confirmFraud(server, { name: 'Three', phone: '9800000008' });
  assert.deepEqual(await namesFor('flat.owner @ okaxis'), ['One']);
  assert.deepEqual(await namesFor('flat.owner@ybl'), []);
  assert.deepEqual(await namesFor('owner@okaxis'), []);
  assert.deepEqual(await namesFor('98000 00007'), ['Two']);
  assert.deepEqual(await namesFor('98000 00008@paytm'), ['Three']);
});

test('a name matches loosely, masks identifiers and warns of namesakes', async () => {
  const name = 'Capt. Lakshmi Narayan Chauhan';
  await confirmFraud(server, { name, phone: '9800000123', upiId: '9800000123@ybl' });
  for (const q of [
    'lak',
    ' CHAUHAN ',
    'laxmi chouhan',
    'Chauhan, Lakshmi',
    'Mr Lakshminarayan',
    'L. Chauhan',
    'lakshmi cha',
    'Lakshmi Chuahan',
    'लक्ष्मी चौहान',
    'లక్ష్మి',
  ]) {
    assert.deepEqual(await namesFor(q), [name], q);
  }
  for (const q of ['Lakshmi Iyer', 'Captain Rao', '%%%abc', '\u0301\u0301\u0301', '𐌀𐌁𐌂𐌃𐌄𐌅']) {
    assert.deepEqual(await namesFor(q), [], q);
  }
  const { items, warning } = await ok(searchFraud(seeker, 'chauhan'));
  assert.deepEqual([items[0].phone, items[0].upiId], ['+91 ••••• ••123', '98••••@ybl']);
  assert.match(warning, /share a name/);
});

test('namesakes are separate entries, a page at a time', async () => {
  await confirmFraud(server, { name: 'Gopal Yadav', phone: '9800000010' });
  await confirmFraud(server, { name: 'Gopal Yadav', phone: '9800000011' });
  const first = await ok(seeker.get('/fraud?q=gopal&limit=1'));
  const second = await ok(seeker.get(`/fraud?q=gopal&limit=1&cursor=${first.nextCursor}`));
  const endings = [...first.items, ...second.items].map(({ phone }) => phone.slice(-3));
  assert.deepEqual([endings, second.nextCursor], [['010', '011'], null]);
});

test('no match is not a reference, and a search that cannot match says why', async () => {
  assert.match((await ok(searchFraud(seeker, '9800000999'))).warning, /does not mean/);
  const causes = { 98000: /10 digits/, ab: /3 letters/, 'a@gmail.com': /email/, ' ': /Enter a/ };
  for (const [q, cause] of Object.entries(causes)) {
    assert.match((await refused(searchFraud(seeker, q), 422)).fields.q, cause);
  }
});

test('searches are rate-limited', async () => {
  const farid = await server.signUp('Farid Ali');
  // Twice the rate, as a minute may turn meanwhile.
  const searches = Array.from({ length: 2 * RATES.search + 1 }, () => searchFraud(farid, 'ab'));
  assert.equal((await statusesOf(searches)).at(-1), 429);
});

test('a message is checked against the register and the patterns, with the AI down', async () => {
  await confirmFraud(server, { phone: '9800000055', upiId: 'gate.pass@ybl' });
  await fileFraudReport(await server.signUp('Gita Nair'), { phone: '9800000056' });
  await ok(server.nobody.post('/dev/ai', { mode: 'error' }));
  for (const [text, ...expected] of [
    ['Call me on 98000 00056', 'none'],
    ['Pay 2000 for the gate pass', 'caution', 'visit_fee'],
    ['Pay 2000 for the gate pass to Gate.Pass@ybl', 'danger', 'confirmed_upi', 'visit_fee'],
    ['call nine eight triple zero triple zero double five', 'danger', 'confirmed_phone'],
  ]) {
    const { risk, signals } = await ok(seeker.post('/fraud/check', { text }));
    assert.deepEqual([risk, ...signals.map(({ code }) => code)], expected);
  }
  await refused(seeker.post('/fraud/check', { text: ' ' }), 422);
});
