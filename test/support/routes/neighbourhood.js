import { areaKeyOf } from '../../../rules/geo.js';
import { ok } from '../client.js';
import { KHARADI } from '../listings.js';
import { emptyCell, fileReport, writePost } from '../neighbourhood.js';
import { forOwner, forUsers, notForOwner, on } from './answers.js';
import { shared } from './world.js';

const areaKey = areaKeyOf(KHARADI);
const COMMENT = { text: 'Thank you for telling us.' };
const REPORT = {
  category: 'incident',
  severity: 3,
  timeOfDay: 'night',
  text: 'A bag was snatched at the bus stop.',
};

const newPost = (world) => writePost(world.owner, areaKey);
const post = shared(newPost);
const report = shared((world) => ok(fileReport(world.owner, areaKey)));
const newComment = async (world) =>
  ok(world.owner.post(`/posts/${(await post(world)).id}/comments`, COMMENT));

export const neighbourhoodRows = {
  'GET /areas/search': [forUsers(200), () => ({ query: { q: 'khar' } })],
  'GET /areas/cities': [forUsers(200)],
  'GET /areas/nearest': [forUsers(200), () => ({ query: { lat: KHARADI.lat, lon: KHARADI.lon } })],

  'POST /safety-reports': [forUsers(201), () => ({ body: { ...REPORT, areaKey: emptyCell() } })],
  'GET /safety-reports': [
    forUsers(200),
    async (world) => ({ query: { areaKey: (await report(world)).areaKey } }),
  ],
  'GET /areas/{areaKey}/score': [forUsers(200), () => ({ params: { areaKey } })],

  'POST /posts': [forUsers(201), () => ({ body: { areaKey, text: 'No water.', tags: ['water'] } })],
  'GET /posts': [forUsers(200), () => ({ query: { areaKey } })],
  'GET /posts/{id}': [forUsers(200), on(post)],
  'DELETE /posts/{id}': [forOwner(204), on(newPost)],
  'PUT /posts/{id}/like': [forUsers(200), on(post)],
  'DELETE /posts/{id}/like': [forUsers(200), on(post)],
  'POST /posts/{id}/comments': [forUsers(201), on(post, COMMENT)],
  'GET /posts/{id}/comments': [forUsers(200), on(post)],
  'DELETE /comments/{id}': [forOwner(204), on(newComment)],

  'POST /flags': [
    notForOwner(201),
    async (world) => ({
      body: { targetType: 'post', targetId: (await post(world)).id, reason: 'Spam' },
    }),
  ],
};
