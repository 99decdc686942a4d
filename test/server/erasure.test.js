import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ERASED_WITHIN_DAYS } from '../../rules/privacy.js';
import { DAY, HOUR } from '../../rules/time.js';
import { tokenHash } from '../../server/src/core/secrets.js';
import { sql } from '../../server/src/core/sql.js';
import { textsOf, wholeHistory } from '../support/chat.js';
import { idsIn, ok, refused } from '../support/client.js';
import { searchFraud } from '../support/fraud.js';
import { startTestServer } from '../support/testServer.js';
import { dumpEverything, findTraces, MEDIA_STORE } from '../support/traces.js';
import { LASTING_MESSAGE, liveWholeLife, MARK, NAME, OTHERS_SECRET } from '../support/wholeLife.js';

const ONLY_AFTER_DELETION = 'Keyed hashes that are meant to stay: see privacy.test.js';

// A new table goes here with its reason, or the person in wholeLife.js must come to have a row in it.
const IMPERSONAL = {
  ads: "The operator's banners",
  area_scores: 'Sums for each area',
  fraud_names: 'Spellings of the names in confirmed entries, which stay',
  job_runners: 'The nodes that are running',
  blocked_numbers: ONLY_AFTER_DELETION,
  reported_numbers: ONLY_AFTER_DELETION,
  suspended_numbers: ONLY_AFTER_DELETION,
  migrations: 'The names of migrations',
  'graphile_worker.migrations': "The queue's own migrations",
  'graphile_worker._private_job_queues': 'The names of queues',
  'graphile_worker._private_known_crontabs': 'When each periodic job last ran',
  'graphile_worker._private_tasks': 'The names of tasks',
};

let server, life, exported, identity, recordIds;

before(async () => {
  server = await startTestServer();
  life = await liveWholeLife(server);
  exported = await ok(life.person.get('/me/export'));
  const { id, phone, phoneHash } = server.parts.accounts.identityOf(life.person);
  const uploadIds = exported.uploads.map(({ url }) => url.slice('/media/'.length));
  identity = [id, phone.slice(3), phoneHash, ...NAME.split(' '), MARK, ...uploadIds];
  const photo = await server.db.row(sql`select id from first_photos where owner_id = ${id}`);
  identity.push(`"photo_id":${photo.id},`, tokenHash(life.person.tokens.refreshToken));
  recordIds = Object.values(life.records).map((record) => record.id);

  // Real ones last only seconds, so these stand for a job and a live event that have got stuck.
  await server.db.rows(sql`
    select from graphile_worker.add_job(
      'tellContacts', ${JSON.stringify({ userId: id })}::json, run_at => now() + interval '1 day')`);
  await server.db.rows(sql`
    insert into socket_io_attachments (payload, created_at)
    values (${Buffer.from(`user:${id}`)}, now() + interval '1 day')`);
});
after(() => server.stop());

const assertOutOfSight = async () => {
  const { other, records, areaKey, othersListing, othersPost } = life;
  await refused(other.get(`/listings/${records.listing.id}`), 404);
  await refused(other.get(`/items/${records.item.id}`), 404);
  await refused(other.get(`/posts/${records.post.id}`), 404);
  for (const { url } of exported.uploads) await refused(other.get(url), 404);
  assert.deepEqual(await idsIn(other.get('/listings?kind=rental&type=2BHK')), [othersListing.id]);
  assert.deepEqual(await idsIn(other.get(`/posts?areaKey=${areaKey}`)), [othersPost.id]);
  assert.equal((await ok(other.get(`/posts/${othersPost.id}`))).commentCount, 0);

  const lists = ['/threads', '/me/notifications', '/me/saved', '/properties', '/maintenance'];
  for (const path of [...lists, `/posts/${othersPost.id}/comments`]) {
    assert.doesNotMatch(JSON.stringify(await ok(other.get(path))), /Zubin/, path);
  }
};

const assertWhatStays = async () => {
  const { other, areaKey } = life;
  const threads = (await ok(other.get('/threads'))).items;
  assert.equal(threads.length, 2);
  for (const thread of threads) {
    const [words, photo, ownPhoto] = await wholeHistory(other, thread);
    assert.deepEqual(
      [words.text, words.senderName, words.senderId, photo.imageUrl],
      [LASTING_MESSAGE, 'Deleted user', null, null],
    );
    await ok(other.get(ownPhoto.imageUrl));
  }
  const reports = (await ok(other.get(`/safety-reports?areaKey=${areaKey}`))).items;
  assert.deepEqual(
    reports.map(({ photo }) => photo),
    [null],
  );
  assert.equal((await ok(searchFraud(other, '+919000011111'))).items[0].reportCount, 1);
  const [requestId] = await idsIn(other.get('/maintenance?role=tenant'));
  const { timeline, photos } = await ok(other.get(`/maintenance/${requestId}`));
  assert.deepEqual(
    timeline.map(({ status }) => status),
    ['open', 'acknowledged'],
  );
  await ok(other.get(photos[0]));
};

const assertDeskWorks = async (kinds) => {
  const moderator = await server.moderator();
  const cases = (await ok(moderator.get('/moderation/cases'))).items;
  assert.deepEqual(cases.map(({ targetType }) => targetType).sort(), kinds);
  for (const { id } of cases) await ok(moderator.get(`/moderation/cases/${id}`));
};

test('the person has a row in every table that can hold one', async () => {
  const dump = await dumpEverything(server);
  const used = findTraces(dump, [...identity, ...recordIds]);
  const unused = Object.keys(dump).filter((table) => !used[table]);
  assert.deepEqual(unused.sort(), Object.keys(IMPERSONAL).sort());
  assert.equal(used[MEDIA_STORE].length, exported.uploads.length * 2);
});

test("the export holds all of theirs, and nothing private of anyone else's", () => {
  const { exportedAt, profile, ...lists } = exported;
  assert.deepEqual([profile.name, profile.phone], [NAME, life.person.phone]);
  assert.deepEqual(
    Object.keys(lists).filter((name) => lists[name].length === 0),
    [],
  );
  assert.ok(textsOf(lists.messages).includes(LASTING_MESSAGE));

  const text = JSON.stringify(exported);
  assert.deepEqual(
    recordIds.filter((id) => !text.includes(id)),
    [],
  );
  const others = [OTHERS_SECRET, life.other.phone.slice(3), 'Kulkarni', 'Patil', 'Meera'];
  assert.deepEqual(findTraces({ exported: text.split('},') }, others), {});
});

test('at once, they are out of sight and what stays is tied to nobody', async () => {
  await ok(life.person.delete('/me'));
  await assertOutOfSight();
  await assertWhatStays();
  await assertDeskWorks(['comment', 'fraud_report', 'post']);
});

test('the purge leaves nothing that tells who they were', async () => {
  await server.advance(2 * HOUR);
  const { idempotency_keys: replies, ...rest } = await dumpEverything(server);
  assert.deepEqual(findTraces(rest, [...identity, ...recordIds]), {});
  // Someone's own flag or comment, kept a week for a repeat, is found by neither id nor number.
  assert.deepEqual(findTraces({ replies }, [life.person.id, life.person.phone, MARK]), {});

  await assertOutOfSight();
  await assertWhatStays();
  await assertDeskWorks(['fraud_report', 'post']);
  assert.equal((await ok(life.other.get(`/posts/${life.othersPost.id}`))).likeCount, 0);
});

test('after 30 days, no trace is left in any table or file', async () => {
  await server.advance(ERASED_WITHIN_DAYS * DAY - 2 * HOUR);
  assert.deepEqual(findTraces(await dumpEverything(server), [...identity, ...recordIds]), {});
});
