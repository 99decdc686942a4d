import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { CLAIM_LIFETIME, MAX_COUNTED_CASES } from '../../rules/moderation.js';
import { sql } from '../../server/src/core/sql.js';
import { ok, refused } from '../support/client.js';
import { fileFraudReport } from '../support/fraud.js';
import { postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const meera = await server.moderator();
const kiran = await server.newModerator('Kiran Rao');
const landlord = await server.landlord('Lata Desai');
const [asha, bala, chitra] = await Promise.all(
  ['Asha Rao', 'Bala Menon', 'Chitra Sen'].map((name) => server.signUp(name)),
);

beforeEach(() => server.db.rows(sql`delete from moderation_cases where status = 'open'`));

const report = async (reporter, { id: targetId }, reason = 'Spam') => {
  await ok(reporter.post('/flags', { targetType: 'user', targetId, reason }));
  return (await server.openCaseOn(targetId)).id;
};

const flaggedListing = async () => {
  server.ai.mode = 'flag';
  const listing = await postListing(server, landlord, { address: '4 Lotus Court' });
  server.ai.mode = 'pass';
  return { listing, caseId: (await server.openCaseOn(listing.id)).id };
};

const queueOf = async (moderator, query = '') =>
  (await ok(moderator.get(`/moderation/cases${query}`))).items;
const nextFor = async (moderator, body = {}) =>
  (await ok(moderator.post('/moderation/cases/next', body))).caseId;
const approve = (moderator, id) =>
  moderator.post(`/moderation/cases/${id}/decision`, { decision: 'approve' });

test('the desk is for moderators only', async () => {
  const id = await report(asha, bala);
  const reads = ['cases', 'counts', `cases/${id}`, 'audit', `people/${bala.id}`, 'people'];
  const posts = ['cases/next', `cases/${id}/decision`, `people/${bala.id}/suspend`];
  const calls = [
    ...reads.map((path) => asha.get(`/moderation/${path}`)),
    ...posts.map((path) => asha.post(`/moderation/${path}`, {})),
    asha.put(`/moderation/cases/${id}/claim`),
  ];
  for (const call of calls) await refused(call, 403, 'moderators_only');
});

test('one queue, oldest first, says what each case is and counts each kind', async () => {
  await report(asha, bala);
  await report(chitra, bala);
  await flaggedListing();
  await server.submitKyc(await server.signUp('Dev Patil'));

  const queue = await queueOf(meera);
  assert.deepEqual(
    queue.map(({ kind, title, subjectName, flagCount }) => [kind, title, subjectName, flagCount]),
    [
      ['content', 'Bala Menon', 'Bala Menon', 2],
      ['listing', '2 BHK in Kharadi', 'Lata Desai', 0],
      ['kyc', 'Dev Patil', 'Dev Patil', 0],
    ],
  );
  assert.deepEqual(await queueOf(meera, '?kind=kyc'), [queue[2]]);
  assert.doesNotMatch(JSON.stringify(queue), /\/media\//);

  const counts = await ok(meera.get('/moderation/counts'));
  assert.deepEqual(counts.content, { count: 1, oldestAt: queue[0].openedAt });
  assert.deepEqual(counts.fraud, { count: 0, oldestAt: null });
});

test('counting stops at its cap, and cases whose target has gone do not break the queue', async () => {
  await server.db.rows(sql`
    insert into moderation_cases (kind, target_type, target_id, reasons, opened_at)
    select 'kyc', 'kyc', gen_random_uuid(), '{}', '2026-01-01'
    from generate_series(0, ${MAX_COUNTED_CASES}::integer)`);
  assert.equal((await ok(meera.get('/moderation/counts'))).kyc.count, MAX_COUNTED_CASES);
  assert.equal((await queueOf(meera)).length, 20);
});

test("a case shows its target and the AI's reasons, until it is closed", async () => {
  const { caseId } = await flaggedListing();
  const { details, reasons } = await ok(meera.get(`/moderation/cases/${caseId}`));
  assert.equal(details.address, '4 Lotus Court');
  assert.deepEqual(reasons, ['It may ask for money before a visit.']);

  await ok(approve(kiran, caseId));
  const closed = await ok(meera.get(`/moderation/cases/${caseId}`));
  assert.deepEqual(
    [closed.status, closed.decidedByName, closed.details],
    ['approved', 'Kiran Rao', null],
  );
});

test('flags are grouped by reason, however it was typed, with the words that came with them', async () => {
  await report(landlord, bala, 'Rude');
  await report(asha, bala, 'Scam\n\nपहले पैसे माँगे');
  const id = await report(chitra, bala, ' scam! ');

  const [scam, rude] = (await ok(meera.get(`/moderation/cases/${id}`))).flags;
  assert.deepEqual([scam.count, rude.count, rude.reason], [2, 1, 'Rude']);
  assert.deepEqual(
    scam.latest.map(({ reporterName, words }) => [reporterName, words]),
    [
      ['Asha Rao', 'पहले पैसे माँगे'],
      ['Chitra Sen', ''],
    ],
  );
});

test('of two moderators who decide at once, one is told that the other did', async () => {
  const { listing, caseId } = await flaggedListing();
  const replies = await Promise.all([approve(meera, caseId), approve(kiran, caseId)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

  const { items } = await ok(meera.get('/moderation/audit'));
  const [entry, ...others] = items.filter(({ targetId }) => targetId === listing.id);
  assert.deepEqual(others, []);
  assert.equal(
    replies.find(({ status }) => status === 409).body.message,
    `${entry.actorName} has already decided this case.`,
  );
});

test('a case on a listing that was edited meanwhile says so', async () => {
  const { listing, caseId } = await flaggedListing();
  await ok(landlord.patch(`/listings/${listing.id}`, { rent: 26000 }));
  await server.jobsDone();
  assert.match((await refused(approve(meera, caseId), 409)).message, /changed or removed/);
});

test('moderators are steered to different cases, until a claim lapses', async () => {
  const ids = [await report(asha, bala), await report(asha, chitra)];
  const [hers, his] = await Promise.all([nextFor(meera), nextFor(kiran)]);
  assert.deepEqual([hers, his].sort(), ids.sort());

  await ok(approve(meera, hers));
  await ok(meera.put(`/moderation/cases/${his}/claim`));
  assert.equal((await queueOf(meera))[0].heldBy, 'Kiran Rao');
  assert.equal((await queueOf(kiran))[0].heldBy, null);
  assert.equal(await nextFor(meera, { afterId: hers }), null);

  server.clock.move(CLAIM_LIFETIME);
  assert.equal(await nextFor(meera), his);
});

test('next goes down the queue, keeps to a kind, frees what it leaves and comes round', async () => {
  const first = await report(asha, bala);
  const { caseId: second } = await flaggedListing();
  const third = await report(asha, chitra);

  assert.equal(await nextFor(meera, { afterId: first }), second);
  assert.equal(await nextFor(meera, { afterId: first, kind: 'content' }), third);
  assert.equal(await nextFor(meera, { afterId: third }), first);
  assert.equal(await nextFor(kiran), second);
});

test('a moderator neither reads, is handed nor decides their own case', async () => {
  const id = await report(asha, kiran);
  assert.equal((await queueOf(kiran))[0].isOwn, true);
  assert.equal(await nextFor(kiran), null);
  await refused(kiran.get(`/moderation/cases/${id}`), 403, 'own_case');
  await refused(approve(kiran, id), 403, 'own_case');
  await ok(approve(meera, id));
});

test('a moderator whom a fraud report names does not see who sent it', async () => {
  await fileFraudReport(asha, { phone: kiran.phone, name: 'Kiran R' });
  const [{ id, title, subjectName }] = await queueOf(meera);
  assert.deepEqual([title, subjectName], ['Kiran R', 'Asha Rao']);

  const [own] = await queueOf(kiran);
  assert.deepEqual([own.isOwn, own.subjectId, own.subjectName], [true, null, null]);
  await refused(kiran.get(`/moderation/cases/${id}`), 403, 'own_case');

  const dismissal = { decision: 'reject', note: 'No proof.' };
  await ok(meera.post(`/moderation/cases/${id}/decision`, dismissal));
  await refused(kiran.get(`/moderation/cases/${id}`), 403, 'own_case');
});

test('a rejection needs a reason', async () => {
  await report(asha, bala);
  const { fields } = await refused(server.decide(bala.id, 'reject', { note: '  ' }), 422);
  assert.match(fields.note, /Give a reason/);
  assert.equal((await queueOf(meera)).length, 1);
});
