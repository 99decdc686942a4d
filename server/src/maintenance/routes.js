import { idParams } from '../../../rules/fields.js';
import {
  moveInput,
  requestInput,
  requestQuery,
  requestReply,
  requestWithTimelineReply,
} from '../../../rules/maintenance.js';
import { pageOf } from '../../../rules/paging.js';

const oneRequest = { params: idParams, response: { 200: requestWithTimelineReply } };

export const maintenanceRoutes = async (api, { maintenance }) => {
  api.get(
    '/maintenance',
    {
      schema: {
        summary: 'Requests that I filed or administer',
        querystring: requestQuery,
        response: { 200: pageOf(requestReply) },
      },
    },
    ({ user, query }) => maintenance.list(user, query),
  );

  api.post(
    '/maintenance',
    {
      schema: {
        summary: 'File a request, as a linked tenant',
        body: requestInput,
        response: { 201: requestWithTimelineReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => maintenance.create(tx, user, body)),
  );

  api.get(
    '/maintenance/:id',
    { schema: { summary: 'A request with its timeline', ...oneRequest } },
    ({ user, params }) => maintenance.read(user, params.id),
  );

  api.patch(
    '/maintenance/:id',
    { schema: { summary: 'Move a request one step', body: moveInput, ...oneRequest } },
    ({ user, params, body }) => maintenance.move(user, params.id, body),
  );
};
