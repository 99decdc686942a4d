import { idParams } from '../../../rules/fields.js';
import { listingReply } from '../../../rules/listings.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';
import { savedIdsReply } from '../../../rules/saved.js';

export const savedRoutes = async (api, { saved }) => {
  api.get(
    '/me/saved',
    {
      schema: {
        summary: 'My saved listings that are live',
        querystring: pageQuery,
        response: { 200: pageOf(listingReply) },
      },
    },
    ({ user, query }) => saved.list(user, query),
  );

  api.get(
    '/me/saved-ids',
    { schema: { summary: 'The ids of all of them', response: { 200: savedIdsReply } } },
    ({ user }) => saved.ids(user),
  );

  api.put(
    '/me/saved/:id',
    { schema: { summary: 'Save a listing', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(saved.save(user, params.id)),
  );

  api.delete(
    '/me/saved/:id',
    { schema: { summary: 'Stop saving a listing', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(saved.unsave(user, params.id)),
  );
};
