import { adChanges, adInput, adReply, managedAdReply } from '../../../rules/ads.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

const forModerators = (schema) => ({ config: { access: 'moderator' }, schema });

export const adRoutes = async (api, { ads }) => {
  api.get(
    '/ads',
    {
      schema: {
        summary: 'The ads that are on',
        querystring: pageQuery,
        response: { 200: pageOf(adReply) },
      },
    },
    ({ query }) => ads.listLive(query),
  );

  api.get(
    '/moderation/ads',
    forModerators({
      summary: 'Every ad, on or off',
      querystring: pageQuery,
      response: { 200: pageOf(managedAdReply) },
    }),
    ({ query }) => ads.listAll(query),
  );

  api.post(
    '/moderation/ads',
    forModerators({ summary: 'Add an ad', body: adInput, response: { 201: managedAdReply } }),
    ({ user, body }, reply) => reply.created((tx) => ads.create(tx, user, body)),
  );

  api.patch(
    '/moderation/ads/:id',
    forModerators({
      summary: 'Change an ad, or turn it on or off',
      params: idParams,
      body: adChanges,
      response: { 200: managedAdReply },
    }),
    ({ user, params, body }) => ads.edit(user, params.id, body),
  );

  api.delete(
    '/moderation/ads/:id',
    forModerators({ summary: 'Delete an ad', params: idParams }),
    ({ user, params }, reply) => reply.emptyAfter(ads.remove(user, params.id)),
  );
};
