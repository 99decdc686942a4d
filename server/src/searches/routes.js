import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';
import { savedSearchInput, savedSearchReply } from '../../../rules/searches.js';

export const searchRoutes = async (api, { searches }) => {
  api.post(
    '/me/searches',
    {
      schema: {
        summary: 'Save a search, to be told of each new match',
        body: savedSearchInput,
        response: { 201: savedSearchReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => searches.save(tx, user, body)),
  );

  api.get(
    '/me/searches',
    {
      schema: {
        summary: 'My saved searches, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(savedSearchReply) },
      },
    },
    ({ user, query }) => searches.list(user, query),
  );

  api.delete(
    '/me/searches/:id',
    { schema: { summary: 'Delete a saved search', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(searches.remove(user, params.id)),
  );
};
