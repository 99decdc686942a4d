import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../server/src/core/sql.js';
import { idsIn, ok, refused } from '../support/client.js';
import {
  emptyCell,
  fileReport,
  flagTogether,
  signUpNeighbours,
  writePost,
} from '../support/neighbourhood.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const [author, reader, ...flaggers] = await signUpNeighbours(server);
const laterFlaggers = (await signUpNeighbours(server)).slice(2);

// Each writes one record, and gives it with the lists that should show it.
const WRITERS = {
  post: async (cell) => [
    await writePost(author, cell, { tags: ['water'] }),
    [`/posts?areaKey=${cell}`, `/posts?areaKey=${cell}&tag=water`],
  ],
  comment: async (cell, post) => [
    await ok(author.post(`/posts/${post.id}/comments`, { text: 'Same in our lane.' })),
    [`/posts/${post.id}/comments`],
  ],
  safety_report: async (cell) => [
    await ok(fileReport(author, cell)),
    [`/safety-reports?areaKey=${cell}`],
  ],
};

const latestNotice = async () => (await ok(author.get('/me/notifications'))).items[0];

for (const [type, writer] of Object.entries(WRITERS)) {
  const write = async (aiMode = 'pass') => {
    const post = await writePost(reader, emptyCell());
    await server.jobsDone();
    server.ai.mode = aiMode;
    const [{ id }, lists] = await writer(emptyCell(), post);
    await server.jobsDone();
    server.ai.mode = 'pass';
    const assertShown = async (expected) => {
      for (const list of lists)
        assert.equal((await idsIn(reader.get(list))).includes(id), expected);
    };
    return { id, assertShown };
  };
  const flag = (person, { id }) =>
    person.post('/flags', { targetType: type, targetId: id, reason: 'Spam' });

  test(`${type}: three different people hide it, and a restore spends their flags`, async () => {
    const record = await write();
    await refused(flag(author, record), 403, 'own_content');
    await flagTogether([flaggers[0], flaggers[0], flaggers[1]], type, record);
    await record.assertShown(true);
    await ok(flag(flaggers[2], record));
    await record.assertShown(false);
    assert.match((await latestNotice()).title, /under review/);

    await ok(server.decide(record.id, 'approve'));
    assert.match((await latestNotice()).title, /now showing/);
    await flagTogether(flaggers, type, record);
    await record.assertShown(true);
    await flagTogether(laterFlaggers, type, record);
    await record.assertShown(false);
  });

  test(`${type}: the AI's flag hides it, and a moderator's refusal is final`, async () => {
    const record = await write('flag');
    await record.assertShown(false);
    assert.match((await server.openCaseOn(record.id)).reasons[0], /money/);

    await ok(server.decide(record.id, 'reject', { note: 'It asks for money.' }));
    assert.equal((await latestNotice()).body, 'It asks for money.');
    await refused(flag(reader, record), 404);
    await record.assertShown(false);
  });

  test(`${type}: if the AI fails, it shows and goes to a person, whom the AI never overrules`, async () => {
    const { id, assertShown } = await write('error');
    await assertShown(true);
    await ok(server.decide(id, 'approve'));

    server.ai.mode = 'flag';
    await server.parts.handedIn.tasks[`screen_${type}`]({ id });
    server.ai.mode = 'pass';
    await assertShown(true);
  });

  test(`${type}: it is out of sight while its author is suspended`, async () => {
    const { assertShown } = await write();
    const moderator = await server.moderator();
    for (const action of ['suspend', 'restore']) {
      await ok(moderator.post(`/moderation/people/${author.id}/${action}`, { reason: 'Spam.' }));
      await assertShown(action === 'restore');
    }
  });
}

test('no screening job was left failing', async () => {
  assert.deepEqual(
    await server.db.rows(
      sql`select last_error from graphile_worker.jobs where last_error is not null`,
    ),
    [],
  );
});
