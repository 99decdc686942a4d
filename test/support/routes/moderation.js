import { ok } from '../client.js';
import { flagTogether, emptyCell, writePost } from '../neighbourhood.js';
import { forModerators, forUsers, on } from './answers.js';
import { shared } from './world.js';

const REASON = { reason: 'Asked for deposits before visits.' };
const areaKey = emptyCell();

const newCase = async (world) => {
  const post = await writePost(world.owner, areaKey);
  await flagTogether([world.stranger], 'post', post);
  return world.openCaseOn(post.id);
};
const openCase = shared(newCase);

const newPerson = (world) => world.signUp('Dev Patil');
const newSuspended = async (world) =>
  ok(world.moderator.post(`/moderation/people/${(await newPerson(world)).id}/suspend`, REASON));

const adBy = async (caller) => ({
  title: 'Packers and movers',
  imageUrl: await caller.upload(),
  linkUrl: 'https://movers.example/pune',
});
const newAd = async ({ moderator }) => ok(moderator.post('/moderation/ads', await adBy(moderator)));
const removeAd = (world, { id }) => ok(world.moderator.delete(`/moderation/ads/${id}`));

export const moderationRows = {
  'GET /moderation/cases/{id}': [forModerators(200), on(openCase)],
  'GET /moderation/cases': [forModerators(200)],
  'GET /moderation/counts': [forModerators(200)],
  'POST /moderation/cases/next': [forModerators(200), () => ({ body: { kind: 'content' } })],
  'PUT /moderation/cases/{id}/claim': [forModerators(204), on(openCase)],
  'POST /moderation/cases/{id}/decision': [
    forModerators(200),
    on(newCase, { decision: 'reject', note: 'Spam' }),
  ],
  'POST /ai/moderate': [forModerators(200), () => ({ body: { text: 'A bright flat.' } })],
  'GET /moderation/audit': [forModerators(200)],

  'GET /moderation/people': [
    forModerators(200),
    ({ owner }) => ({ query: { phone: owner.phone } }),
  ],
  'GET /moderation/people/{id}': [forModerators(200), on(({ owner }) => owner)],
  'POST /moderation/people/{id}/suspend': [forModerators(200), on(newPerson, REASON)],
  'POST /moderation/people/{id}/restore': [forModerators(200), on(newSuspended, REASON)],

  'POST /moderation/ads': [forModerators(201), () => ({ body: adBy }), removeAd],
  'GET /moderation/ads': [forModerators(200)],
  'PATCH /moderation/ads/{id}': [forModerators(200), on(shared(newAd), { isActive: false })],
  'DELETE /moderation/ads/{id}': [forModerators(204), on(newAd)],
  'GET /ads': [forUsers(200)],
};
