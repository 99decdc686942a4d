import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as z from 'zod';
import { DISCLAIMER } from '../../rules/agreements.js';
import { missingFrom, TERMS } from '../support/agreements.js';
import { ok, refused } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const asha = await server.signUp('Asha Rao');

const generate = (changes) => asha.post('/ai/agreement', { ...TERMS, ...changes });
const bodyFor = async (changes) => (await ok(generate(changes))).body;

const RECITALS = ['The Licensor owns the Premises.'];
const modelAnswers = (t, answer) =>
  t.mock.method(
    server.ai,
    'complete',
    async () => ({ recitals: RECITALS, clauses: [], ...answer }),
    { times: 1 },
  );

test('a draft has the parties, amounts, dates, standard clauses and disclaimer', async () => {
  const { fields, body } = await ok(generate());
  assert.deepEqual(fields, { ...TERMS, rent: 25_000, deposit: 150_000, endDate: '2027-12-14' });
  const titles =
    'Licence fee|Utilities|Use.|Alterations|No tenancy or subletting|Inspection|Lock-in|Notice|Handing back|Schedule|Witness 1|Witness 2';
  const phrases = [
    DISCLAIMER,
    "D'Souza &amp; Sons &lt;HUF&gt;</strong> (“the Licensor”)",
    'सीमा पाटील</strong> (“the Licensee”)',
    '₹25,000</strong> (Rupees Twenty-Five Thousand only) a month',
    'deposit of <strong>₹1,50,000</strong> (Rupees One Lakh Fifty Thousand only)',
    '11 months</strong>, from <strong>15 January 2027</strong> to <strong>14 December 2027',
    'lock-in period of <strong>3 months',
    'notice of <strong>1 month<',
    ...titles.split('|'),
  ];
  assert.deepEqual(missingFrom(body, phrases), []);
  assert.deepEqual((await ok(asha.get('/agreements'))).items, []);
});

test('no deposit, lock-in or notice is said in words, not as a zero', async () => {
  const body = await bodyFor({ deposit: 0, lockInMonths: 0, noticeMonths: 0 });
  assert.deepEqual(
    missingFrom(body, ['No security deposit', 'no lock-in', 'No notice period']),
    [],
  );
  assert.doesNotMatch(body, /₹0|\b0 months/);
});

test('only in Maharashtra does a draft require registration and estimate the duty', async () => {
  const terms = { deposit: 500_000, termMonths: 24 };
  const phrases = [
    'even if it is for 11 months',
    '₹1,750',
    'confirm it with the registration department',
  ];
  assert.deepEqual(missingFrom(await bodyFor({ ...terms, address: 'Baner, Pune' }), phrases), []);
  assert.deepEqual(missingFrom(await bodyFor({ ...terms, inMaharashtra: true }), phrases), []);
  assert.deepEqual(missingFrom(await bodyFor(terms), phrases), phrases);
});

test('bad terms are refused by field', async () => {
  const bad = { licensorName: ' ', rent: 200, startDate: '2027-02-30', extraClauses: 'No pets' };
  assert.deepEqual(Object.keys((await refused(generate(bad), 422)).fields), Object.keys(bad));
  assert.match((await refused(generate({ lockInMonths: 12 }), 422)).fields.lockInMonths, /term/);
  await refused(asha.post('/ai/agreement', []), 422);
});

test("a reworded clause keeps the user's words, and the model sees nothing else", async (t) => {
  const model = modelAnswers(t, {
    clauses: [{ title: 'Pets', text: 'No animals shall be kept.' }],
  });
  const body = await bodyFor({ extraClauses: [' no cats & <dogs> ', ''] });
  const phrases = [...RECITALS, 'Pets.', 'No animals shall be kept.', 'no cats &amp; &lt;dogs&gt;'];
  assert.deepEqual(missingFrom(body, phrases), []);

  const [task, input] = model.mock.calls[0].arguments;
  assert.deepEqual(input, { extraClauses: ['no cats & <dogs>'] });
  assert.equal(z.toJSONSchema(task.answer).properties.clauses.maxItems, 1);
});

test("a rewording with a figure, tag or link of its own gives way to the user's", async (t) => {
  for (const text of ['Fee of ₹9,999', 'Fee of <img src=x>', 'Fee of https://pay.example']) {
    modelAnswers(t, { clauses: [{ title: 'Parking', text }] });
    const body = await bodyFor({ extraClauses: ['parking 500 extra'] });
    assert.match(body, /parking 500 extra/);
    assert.doesNotMatch(body, /Fee of/);
  }
});

test("an error, a timeout or a malformed answer is “Couldn't generate, try again”", async (t) => {
  const assertFails = async () =>
    assert.equal((await refused(generate(), 503)).message, "Couldn't generate, try again");

  for (const mode of ['error', 'hang']) {
    server.ai.mode = mode;
    await assertFails();
  }
  server.ai.mode = 'pass';
  for (const answer of [
    { recitals: [] },
    { recitals: ['The rent is ₹1.'] },
    { recitals: ['<script>x()</script>'] },
    { clauses: [{ title: 'Invented', text: 'The deposit is forfeit.' }] },
  ]) {
    modelAnswers(t, answer);
    await assertFails();
  }
});
