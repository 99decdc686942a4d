import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { areaKeyOf } from '../../rules/geo.js';
import { neighbourhoodOf } from '../../rules/neighbourhood.js';
import { DAY, HOUR } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { emptyCell, fileReport, flagTogether, signUpNeighbours } from '../support/neighbourhood.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const neighbours = await signUpNeighbours(server);
const [asha, bala, chitra, dev, esha] = neighbours;

const standing = (areaKey) => ok(esha.get(`/areas/${areaKey}/score`));
const figures = async (areaKey) => {
  const { score, reportCount, reporterCount } = await standing(areaKey);
  return [score, reportCount, reporterCount];
};
const fileTogether = (people, areaKey) =>
  Promise.all(people.map((person) => ok(fileReport(person, areaKey))));

test('two reports give no score, and a third severe incident gives 40', async () => {
  const cell = emptyCell();
  assert.deepEqual(await figures(cell), [null, 0, 0]);
  await fileTogether([asha, bala], cell);
  assert.deepEqual(await figures(cell), [null, 2, 2]);

  const third = await ok(fileReport(chitra, cell, { timeOfDay: 'day' }));
  const { score, perCategory, perTimeOfDay, latestReportAt } = await standing(cell);
  assert.equal(score, 40);
  assert.deepEqual(perCategory, { lighting: 0, crowd: 0, incident: 3, other: 0 });
  assert.deepEqual(perTimeOfDay, { day: 1, evening: 0, night: 2 });
  assert.equal(latestReportAt, third.createdAt);
});

test('a score comes with its locality and its eight neighbours', async () => {
  const [kharadi, north] = neighbourhoodOf('tek9d9');
  await fileTogether([asha, bala, chitra, dev], north);
  const { name, city, score, neighbours: around } = await standing(kharadi);
  assert.deepEqual([name, city, score, around.length], ['Kharadi', 'Pune', null, 8]);
  assert.deepEqual(around[0], {
    areaKey: north,
    direction: 'n',
    name,
    city,
    score: 20,
    reportCount: 4,
  });
});

test('a cell far from any place has no name, and still answers', async () => {
  const bayOfBengal = areaKeyOf({ lat: 14, lon: 87 });
  assert.equal((await standing(bayOfBengal)).name, null);
});

test('a bad report names each fault and uses up nothing', async () => {
  const cell = emptyCell();
  const bad = { category: 'noise', severity: 6, text: `Too short${' '.repeat(20)}`, timeOfDay: '' };
  const { fields } = await refused(fileReport(asha, 'u10hb5', bad), 422);
  assert.deepEqual(Object.keys(fields), ['areaKey', 'category', 'severity', 'timeOfDay', 'text']);
  const borrowed = await refused(fileReport(asha, cell, { photo: await bala.upload() }), 422);
  assert.ok(borrowed.fields.photo);
  await ok(fileReport(asha, ` ${cell.toUpperCase()}`, { severity: '३', category: 'Lighting' }));
});

test('a report is anonymous, and blocking its author does not give them away', async () => {
  const cell = emptyCell();
  await ok(fileReport(asha, cell));
  await ok(dev.put(`/me/blocks/${asha.id}`));
  const { items } = await ok(dev.get(`/safety-reports?areaKey=${cell}`));
  assert.deepEqual(
    items.map(({ isMine }) => isMine),
    [false],
  );
  assert.doesNotMatch(JSON.stringify(items), new RegExp(`${asha.id}|Asha`));
});

test('one report per person per area in a rolling 24 hours, in parallel too', async () => {
  const cell = emptyCell();
  const together = [1, 2, 3].map(() => fileReport(asha, cell));
  assert.deepEqual(await statusesOf(together), [201, 429, 429]);
  await ok(fileReport(asha, emptyCell()));

  await server.advance(22 * HOUR);
  const { headers, body } = await fileReport(asha, cell);
  assert.match(body.message, /Try again in 2 hours/);
  assert.equal(Math.ceil(headers.get('retry-after') / 3600), 2);
  await server.advance(2 * HOUR);
  await ok(fileReport(asha, cell));
  assert.deepEqual(await figures(cell), [null, 2, 1]);
});

test("a person's third report on an area in 30 days waits for a moderator", async () => {
  const cell = emptyCell();
  const fileAfter = async (ms) => {
    await server.advance(ms);
    return ok(fileReport(bala, cell));
  };
  const [first, second, third] = [await fileAfter(0), await fileAfter(DAY), await fileAfter(DAY)];
  await server.jobsDone();
  assert.equal(third.status, 'hidden');
  assert.deepEqual(await idsIn(esha.get(`/safety-reports?areaKey=${cell}`)), [second.id, first.id]);
  assert.deepEqual(await figures(cell), [null, 2, 1]);

  await ok(server.decide(third.id, 'approve'));
  assert.deepEqual(await figures(cell), [40, 3, 1]);
  assert.equal((await fileAfter(29 * DAY)).status, 'visible');
});

test('the score follows a hide and a restore at once', async () => {
  const cell = emptyCell();
  await fileTogether([bala, chitra, dev], cell);
  const before = await standing(cell);
  const report = await ok(fileReport(asha, cell));
  assert.deepEqual(await figures(cell), [20, 4, 4]);

  await flagTogether([bala, chitra, dev, esha], 'safety_report', report);
  assert.deepEqual({ ...(await standing(cell)), updatedAt: 0 }, { ...before, updatedAt: 0 });
  await ok(server.decide(report.id, 'approve'));
  assert.deepEqual(await figures(cell), [20, 4, 4]);
});

test('the nightly job ages every score', async () => {
  const cell = emptyCell();
  await fileTogether([asha, bala, chitra], cell);
  for (const score of [58, 70]) {
    await server.advance(45 * DAY);
    // A sign-in that goes unused for 90 days ends.
    for (const person of [...neighbours, await server.moderator()]) await ok(person.get('/me'));
    assert.deepEqual(await figures(cell), [score, 3, 3]);
  }
});

test('small batches rebuild the same scores from the reports alone', async () => {
  const everyScore = async () =>
    (await server.db.rows(sql`select * from area_scores order by area_key`)).map(
      ({ penalty, updatedAt, ...shown }) => shown,
    );
  await fileTogether(neighbours, emptyCell());
  const before = await everyScore();
  await server.db.rows(sql`delete from area_scores`);
  await server.parts.safety.rescoreAll({ areas: 3, reports: 2 });
  assert.deepEqual(await everyScore(), before);
});

test("a report outlives its author's account, and can still be reviewed", async () => {
  const cell = emptyCell();
  const leaver = await server.signUp('Farah Ali');
  const [report] = await fileTogether([leaver, asha, bala], cell);
  await server.jobsDone();
  await server.db.rows(sql`delete from users where id = ${leaver.id}`);
  await server.parts.safety.rescoreAll();
  assert.deepEqual(await figures(cell), [40, 3, 3]);
  assert.equal((await idsIn(esha.get(`/safety-reports?areaKey=${cell}`))).length, 3);

  await flagTogether([esha], 'safety_report', report);
  await ok(server.decide(report.id, 'reject', { note: 'Not true.' }));
  assert.deepEqual(await figures(cell), [null, 2, 2]);
});
