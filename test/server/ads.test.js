import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_LIVE_ADS } from '../../rules/ads.js';
import { sql } from '../../server/src/core/sql.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const meera = await server.moderator();
const sam = await server.signUp('Sam Dsouza');

const adBody = async (changes) => ({
  title: 'Packers and movers',
  imageUrl: await meera.upload(),
  linkUrl: 'https://movers.example/pune',
  ...changes,
});

test('an ad and its image show while it is on, and each change is audited', async () => {
  const body = await adBody();
  const { id } = await ok(meera.post('/moderation/ads', body));
  assert.deepEqual(await ok(sam.get('/ads')), { items: [{ id, ...body }], nextCursor: null });
  await ok(server.nobody.get(body.imageUrl));

  const colleague = await server.newModerator('Omar Khan');
  await ok(colleague.patch(`/moderation/ads/${id}`, { ...body, isActive: false }));
  assert.deepEqual(await idsIn(sam.get('/ads')), []);
  assert.deepEqual(await idsIn(colleague.get('/moderation/ads')), [id]);
  await refused(sam.get(body.imageUrl), 404);
  await ok(colleague.get(body.imageUrl));

  await ok(meera.delete(`/moderation/ads/${id}`));
  assert.deepEqual(await idsIn(meera.get('/moderation/ads')), []);
  await refused(meera.patch(`/moderation/ads/${id}`, { isActive: true }), 404);
  assert.deepEqual(
    await server.db.rows(
      sql`select action, actor_id from audit_log where target_id = ${id} order by created_at`,
    ),
    [
      { action: 'create_ad', actorId: meera.id },
      { action: 'edit_ad', actorId: colleague.id },
      { action: 'delete_ad', actorId: meera.id },
    ],
  );
});

test('only moderators manage ads, and only with https links', async () => {
  const body = await adBody({ isActive: false });
  const path = `/moderation/ads/${(await ok(meera.post('/moderation/ads', body))).id}`;
  const tries = [
    sam.get('/moderation/ads'),
    sam.post('/moderation/ads', body),
    sam.patch(path, body),
    sam.delete(path),
  ];
  assert.deepEqual(await statusesOf(tries), [403, 403, 403, 403]);

  const { fields } = await refused(meera.patch(path, { linkUrl: 'http://movers.example' }), 422);
  assert.deepEqual(fields, { linkUrl: 'Enter a full web address that starts with https://.' });
});

test('the limit on live ads holds under parallel requests', async () => {
  const body = await adBody();
  const posts = Array.from({ length: MAX_LIVE_ADS + 2 }, () => meera.post('/moderation/ads', body));
  assert.deepEqual(await statusesOf(posts), [...Array(MAX_LIVE_ADS).fill(201), 409, 409]);
  assert.equal((await idsIn(sam.get('/ads'))).length, MAX_LIVE_ADS);
  assert.equal((await idsIn(sam.get('/ads?limit=3'))).length, 3);

  const { id } = await ok(meera.post('/moderation/ads', { ...body, isActive: false }));
  await refused(meera.patch(`/moderation/ads/${id}`, { isActive: true }), 409, 'limit_reached');
});
