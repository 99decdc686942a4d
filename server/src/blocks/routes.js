import { personReply } from '../../../rules/accounts.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

export const blockRoutes = async (api, { blocks }) => {
  api.get(
    '/me/blocks',
    {
      schema: {
        summary: 'People I have blocked',
        querystring: pageQuery,
        response: { 200: pageOf(personReply) },
      },
    },
    ({ user, query }) => blocks.list(user, query),
  );

  api.put(
    '/me/blocks/:id',
    { schema: { summary: 'Block a person', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(blocks.block(user, params.id)),
  );

  api.delete(
    '/me/blocks/:id',
    { schema: { summary: 'Unblock a person', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(blocks.unblock(user, params.id)),
  );
};
