import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { neighbourhoodOf } from '../../rules/neighbourhood.js';
import { sql } from '../../server/src/core/sql.js';
import { idsIn, ok, refused } from '../support/client.js';
import { emptyCell, flagTogether, signUpNeighbours, writePost } from '../support/neighbourhood.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const [asha, bala, chitra, dev, esha] = await signUpNeighbours(server);

const feed = (viewer, query) => viewer.get(`/posts?${new URLSearchParams(query)}`);
const commentOn = (post, person, text = 'Thanks for the warning.') =>
  ok(person.post(`/posts/${post.id}/comments`, { text }));
const countsOf = async ({ id }) => {
  const { likeCount, commentCount } = await ok(asha.get(`/posts/${id}`));
  return [likeCount, commentCount];
};

test('a feed covers a cell and its neighbours, newest first, by first name only', async () => {
  const [areaKey, north] = neighbourhoodOf('tek9d9');
  const here = await writePost(asha, areaKey);
  const near = await writePost(bala, north);
  await writePost(bala, neighbourhoodOf(north)[1]);

  const { items } = await ok(feed(esha, { areaKey }));
  assert.deepEqual(
    items.map(({ id }) => id),
    [near.id, here.id],
  );
  assert.deepEqual([items[1].author.firstName, items[1].areaName], ['Asha', 'Kharadi']);
  assert.doesNotMatch(JSON.stringify(items), /Rao|\+91/);
});

test('a tag filters the feed, however it is typed', async () => {
  const areaKey = emptyCell();
  const water = await writePost(asha, areaKey, { tags: ['#Water', 'पानी'] });
  const food = await writePost(asha, areaKey, { tags: ['food'] });
  assert.deepEqual(water.tags, ['water', 'पानी']);
  for (const tag of ['water', ' #WATER', 'पानी']) {
    assert.deepEqual(await idsIn(feed(bala, { areaKey, tag })), [water.id]);
  }
  assert.deepEqual(await idsIn(feed(bala, { areaKey, tag: '' })), [food.id, water.id]);
});

test('with no area, the feed is of everywhere', async () => {
  const first = await writePost(asha, emptyCell(), { tags: ['metro'] });
  const second = await writePost(bala, emptyCell(), { tags: ['metro'] });
  assert.deepEqual(await idsIn(feed(esha, { tag: 'metro' })), [second.id, first.id]);
  const { nextCursor: cursor } = await ok(feed(esha, { limit: 1 }));
  assert.deepEqual(await idsIn(feed(esha, { limit: 1, cursor })), [first.id]);
});

test('a post written between two pages causes no repeat and no gap', async () => {
  const cells = neighbourhoodOf(emptyCell());
  const written = [];
  const write = async (cell) =>
    written.unshift((await writePost(asha, cell, { tags: ['ask'] })).id);
  for (const cell of cells.slice(0, 5)) await write(cell);

  for (const tag of ['', 'ask']) {
    const expected = [...written];
    const query = { areaKey: cells[0], tag, limit: 3 };
    const { items, nextCursor: cursor } = await ok(feed(bala, query));
    await write(cells[0]);
    const rest = await idsIn(feed(bala, { ...query, cursor }));
    assert.deepEqual([...items.map(({ id }) => id), ...rest], expected);
  }
});

test('a post takes text, four of its own images and five tags', async () => {
  const areaKey = emptyCell();
  const images = await Promise.all([1, 2, 3, 4, 5].map(() => asha.upload()));
  const tooMuch = { areaKey, text: ' ', images, tags: [...'abcdef'] };
  const { fields } = await refused(asha.post('/posts', tooMuch), 422);
  assert.deepEqual(Object.keys(fields), ['text', 'images', 'tags']);

  const most = { areaKey, text: '<b>Hi</b>', images: images.slice(1), tags: [...'abcde'] };
  assert.ok((await refused(bala.post('/posts', most), 422)).fields.images);
  assert.ok((await refused(asha.post('/posts', { ...most, tags: 7 }), 422)).fields.tags);
  assert.equal((await ok(asha.post('/posts', most))).text, most.text);
});

test('liking or unliking twice at once moves the count by one', async () => {
  const post = await writePost(asha, emptyCell());
  const path = `/posts/${post.id}/like`;
  await Promise.all([bala, bala, chitra, dev].map((person) => ok(person.put(path))));
  assert.deepEqual(await countsOf(post), [3, 0]);
  assert.equal((await ok(feed(bala, { areaKey: post.areaKey }))).items[0].isLiked, true);

  const replies = await Promise.all([ok(bala.delete(path)), ok(bala.delete(path))]);
  assert.deepEqual(replies, Array(2).fill({ likeCount: 2, isLiked: false }));
});

test("comments come oldest first, are counted, and reach the post's author", async () => {
  const post = await writePost(chitra, emptyCell());
  const [first, second] = [await commentOn(post, bala), await commentOn(post, chitra)];
  await server.jobsDone();
  assert.deepEqual(await idsIn(esha.get(`/posts/${post.id}/comments`)), [first.id, second.id]);
  assert.deepEqual(
    server.push.sentTo(chitra.id).map(({ title }) => title),
    ['Bala commented on your post'],
  );

  await refused(chitra.delete(`/comments/${first.id}`), 403);
  await ok(bala.delete(`/comments/${first.id}`));
  assert.deepEqual(await countsOf(post), [0, 1]);
  await flagTogether([asha, bala, dev], 'comment', second);
  assert.deepEqual(await countsOf(post), [0, 0]);
});

test('deleting a post takes its comments, its photo and their open cases', async () => {
  const photo = await asha.upload();
  const post = await writePost(asha, emptyCell(), { images: [photo], tags: ['ask'] });
  const comment = await commentOn(post, bala);
  await flagTogether([dev], 'post', post);
  await flagTogether([dev], 'comment', comment);
  await ok(server.nobody.get(photo));

  await refused(bala.delete(`/posts/${post.id}`), 403);
  await ok(asha.delete(`/posts/${post.id}`));
  assert.deepEqual(await idsIn(feed(bala, { areaKey: post.areaKey, tag: 'ask' })), []);
  await refused(bala.get(`/posts/${post.id}/comments`), 404);
  await refused(bala.get(photo), 404);
  for (const { id } of [post, comment]) assert.equal(await server.openCaseOn(id), undefined);
});

test('only its author can open a hidden post, and learns why it was taken down', async () => {
  const photo = await asha.upload();
  const post = await writePost(asha, emptyCell(), { images: [photo] });
  const path = `/posts/${post.id}`;
  await flagTogether([bala, chitra, dev], 'post', post);
  for (const call of [esha.get(path), esha.put(`${path}/like`), esha.get(photo)]) {
    await refused(call, 404);
  }
  await refused(asha.post(`${path}/comments`, { text: 'Why?' }), 409, 'post_hidden');

  await ok(server.decide(post.id, 'reject', { note: 'No advertising.' }));
  assert.equal((await ok(asha.get(path))).removalReason, 'No advertising.');
});

test("a block hides that person's posts and comments from the blocker alone", async () => {
  const areaKey = emptyCell();
  const [own, theirs] = [await writePost(esha, areaKey), await writePost(dev, areaKey)];
  await ok(esha.put(`/me/blocks/${dev.id}`));
  const comment = await commentOn(own, dev);

  assert.deepEqual(await idsIn(feed(bala, { areaKey })), [theirs.id, own.id]);
  assert.deepEqual(await idsIn(bala.get(`/posts/${own.id}/comments`)), [comment.id]);
  assert.deepEqual(await idsIn(feed(esha, { areaKey })), [own.id]);
  assert.deepEqual(await idsIn(esha.get(`/posts/${own.id}/comments`)), []);
  assert.deepEqual(await idsIn(esha.get('/me/notifications')), []);
});

test("an erased account's likes and comments leave the counts", async () => {
  const post = await writePost(asha, emptyCell());
  const leaver = await server.signUp('Farah Ali');
  await ok(leaver.put(`/posts/${post.id}/like`));
  await commentOn(post, leaver);
  await server.jobsDone();
  assert.deepEqual(await countsOf(post), [1, 1]);
  await server.db.rows(sql`delete from users where id = ${leaver.id}`);
  assert.deepEqual(await countsOf(post), [0, 0]);
});
