import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

const actionsOf = ({ moves }) =>
  new Set(
    Object.values(moves)
      .flatMap(Object.keys)
      .filter((action) => action !== 'edit'),
  );

/** The routes that listings and items both have, under the name of `kind.table`. */
export const addPublishingRoutes = (api, service, kind) => {
  const { table, lifecycle, ownReply } = kind;
  const { noun } = lifecycle;
  const one = { params: idParams, response: { 200: ownReply } };

  api.get(
    `/${table}`,
    {
      schema: {
        summary: `Search live ${table}`,
        querystring: kind.query,
        response: { 200: pageOf(kind.publicReply) },
      },
    },
    ({ user, query }, reply) => {
      reply.type('application/json; charset=utf-8');
      return service.search(user, query);
    },
  );

  api.get(
    `/me/${table}`,
    {
      schema: {
        summary: `My ${table}`,
        querystring: pageQuery,
        response: { 200: pageOf(ownReply) },
      },
    },
    ({ user, query }) => service.listOwn(user, query),
  );

  api.post(
    `/${table}`,
    { schema: { summary: `Post my ${noun}`, body: kind.input, response: { 201: ownReply } } },
    ({ user, body }, reply) => reply.created((tx) => service.create(tx, user, body)),
  );

  api.get(`/${table}/:id`, { schema: { summary: `One ${noun}`, ...one } }, ({ user, params }) =>
    service.read(user, params.id),
  );

  api.patch(
    `/${table}/:id`,
    { schema: { summary: `Edit my ${noun}`, body: kind.changes, ...one } },
    ({ user, params, body }) => service.edit(user, params.id, body),
  );

  api.delete(
    `/${table}/:id`,
    { schema: { summary: `Delete my ${noun}`, params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(service.remove(user, params.id)),
  );

  for (const action of actionsOf(lifecycle)) {
    api.post(
      `/${table}/:id/${action}`,
      { schema: { summary: `My ${noun}: ${action}`, ...one } },
      ({ user, params }) => service.act(user, params.id, action),
    );
  }
};
