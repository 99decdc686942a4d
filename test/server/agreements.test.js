import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DISCLAIMER, MAX_AGREEMENTS } from '../../rules/agreements.js';
import { sql } from '../../server/src/core/sql.js';
import { missingFrom, pagesOfPdf, TERMS } from '../support/agreements.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const asha = await server.signUp('Asha Rao');
const draft = await ok(asha.post('/ai/agreement', { ...TERMS, extraClauses: ['No loud music.'] }));

const save = (body = draft.body) => ok(asha.post('/agreements', { ...draft, body }));
const copyOf = async (format, body) => asha.get(`/agreements/${(await save(body)).id}/${format}`);
const MARKED = `<p><em>${DISCLAIMER}</em></p>`;

test('an agreement is saved once, listed, reopened, edited and deleted', async () => {
  const ravi = await server.signUp('Ravi Kumar');
  const send = () => ok(ravi.post('/agreements', draft, { 'idempotency-key': 'first' }));
  const saved = await send();
  const path = `/agreements/${saved.id}`;
  await send();
  assert.deepEqual(await idsIn(ravi.get('/agreements')), [saved.id]);
  assert.deepEqual(await ok(ravi.get(path)), { ...saved, ...draft, ownerId: ravi.id });

  const edited = await ok(ravi.patch(path, { body: `${draft.body}<p>More</p>` }));
  assert.deepEqual([edited.fields, edited.body], [draft.fields, `${draft.body}<p>More</p>`]);
  const longer = await ok(ravi.patch(path, { fields: { ...draft.fields, termMonths: 12 } }));
  assert.deepEqual([longer.fields.endDate, longer.body], ['2028-01-14', edited.body]);

  await ok(ravi.delete(path));
  await refused(ravi.get(path), 404);
});

test('nobody but its owner can see or change it, not even a moderator', async () => {
  const path = `/agreements/${(await save()).id}`;
  const other = await server.moderator();
  for (const part of ['', '/text', '/pdf']) await refused(other.get(path + part), 404);
  await refused(other.patch(path, { body: 'Mine' }), 404);
  await refused(other.delete(path), 404);
  assert.deepEqual(await idsIn(other.get('/agreements')), []);
  assert.equal((await ok(asha.get(path))).body, draft.body);
});

test('a saved body keeps its formatting and nothing that could run or hide', async () => {
  const { body } = await save(
    '<h2 onclick="x()">Keys</h2><script>x()</script><img src=x onerror="x()">' +
      '<ol start="x"><li style="display:none"><a href="javascript:x()">Two</a> <em>sets</em></li></ol>',
  );
  assert.equal(body, `${MARKED}<h2>Keys</h2><ol><li>Two <em>sets</em></li></ol>`);
});

test('a disclaimer that was edited out comes back, once', async () => {
  const path = `/agreements/${(await save()).id}`;
  const { body } = await ok(asha.patch(path, { body: `<!-- ${DISCLAIMER} --><p>Final</p>` }));
  assert.equal(body, `${MARKED}<p>Final</p>`);
  assert.equal((await ok(asha.patch(path, { body }))).body, body);
});

test('an empty or endless body is refused, and the saved one stands', async () => {
  const path = `/agreements/${(await save()).id}`;
  for (const body of ['', '<p> </p>', 'word '.repeat(40_000), null]) {
    assert.ok((await refused(asha.patch(path, { body }), 422)).fields.body);
  }
  assert.equal((await ok(asha.get(path))).body, draft.body);
});

test('the limit on agreements holds under parallel saves', async () => {
  const hoarder = await server.signUp('Vikram Sethi');
  await server.db.rows(sql`
    insert into agreements (owner_id, fields, body, created_at, updated_at)
    select ${hoarder.id}, '{}', '', now(), now() from generate_series(2, ${MAX_AGREEMENTS})`);
  const saves = [1, 2, 3].map(() => hoarder.post('/agreements', draft));
  assert.deepEqual(await statusesOf(saves), [201, 409, 409]);
});

const IN_EVERY_COPY = [
  TERMS.licensorName,
  TERMS.licenseeName,
  '₹25,000',
  '₹1,50,000',
  '16. Also agreed. No loud music.',
  DISCLAIMER,
];

test('the text copy has names as typed, and numbered clauses', async () => {
  const { headers, body } = await copyOf('text');
  assert.equal(headers.get('content-type'), 'text/plain; charset=utf-8');
  assert.deepEqual(missingFrom(body.toString(), IN_EVERY_COPY), []);

  const nested = '<ol start="9"><li><p>a<br>b</p><ul><li>c</li></ul></li><li>d</li></ol>e';
  assert.equal(
    String(await ok(copyOf('text', nested))),
    `${DISCLAIMER}\n\n9.  a\n    b\n\n    •   c\n\n10. d\n\ne\n`,
  );
});

test("the PDF prints ₹, India's scripts, bold and italic, and marks every page", async () => {
  const names = ['கமலா', 'ಕಮಲ', 'কমল', 'కమల', 'കമല', 'કમલ', 'ਕਮਲ', 'କମଳ'];
  const { headers, body } = await copyOf('pdf', `${draft.body}<p>${names.join(', ')}</p>`);
  assert.equal(headers.get('content-type'), 'application/pdf');
  const pages = await pagesOfPdf(body);
  assert.deepEqual(missingFrom(pages.join(' '), [...IN_EVERY_COPY, ...names]), []);
  assert.deepEqual(
    pages.map((page) => page.includes(DISCLAIMER)),
    [true, true, true],
  );
  const faces = ['NotoSans-Bold', 'NotoSans-Italic', 'NotoSansDevanagari-Bold'];
  assert.deepEqual(missingFrom(body.toString('latin1'), faces), []);
});

test('what the PDF cannot print is named, never drawn as boxes', async () => {
  assert.match((await refused(copyOf('pdf', '<p>علی 🏠</p>'), 422)).message, /“ع ل ی 🏠”/);
  assert.match((await refused(copyOf('pdf', 'a'.repeat(9000)), 422)).message, /no space/);
  assert.match(String(await ok(copyOf('text', '<p>علی 🏠</p>'))), /علی 🏠/);
});
