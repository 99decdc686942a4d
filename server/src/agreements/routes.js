import {
  agreementChanges,
  agreementInput,
  agreementReply,
  agreementTerms,
  COPY_FORMATS,
  draftReply,
} from '../../../rules/agreements.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

export const agreementRoutes = async (api, { agreements }) => {
  const costly = { rate: 'tool' };
  const one = { params: idParams, response: { 200: agreementReply } };

  api.post(
    '/ai/agreement',
    {
      config: costly,
      schema: {
        summary: 'Draft a Leave and License agreement, without saving it',
        body: agreementTerms,
        response: { 200: draftReply },
      },
    },
    ({ body }) => agreements.draft(body),
  );

  api.post(
    '/agreements',
    {
      schema: {
        summary: 'Save an agreement',
        body: agreementInput,
        response: { 201: agreementReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => agreements.save(tx, user, body)),
  );

  api.get(
    '/agreements',
    {
      schema: {
        summary: 'My agreements, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(agreementReply) },
      },
    },
    ({ user, query }, reply) => reply.inTurn(() => agreements.list(user, query)),
  );

  api.get(
    '/agreements/:id',
    { schema: { summary: 'One of my agreements', ...one } },
    ({ user, params }) => agreements.read(user, params.id),
  );

  api.patch(
    '/agreements/:id',
    { schema: { summary: 'Edit an agreement', body: agreementChanges, ...one } },
    ({ user, params, body }) => agreements.edit(user, params.id, body),
  );

  api.delete(
    '/agreements/:id',
    { schema: { summary: 'Delete an agreement', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(agreements.remove(user, params.id)),
  );

  for (const [format, { mimeType }] of Object.entries(COPY_FORMATS)) {
    api.get(
      `/agreements/:id/${format}`,
      { config: costly, schema: { summary: `A copy to share, as ${mimeType}`, params: idParams } },
      async ({ user, params }, reply) => {
        const { fileName, content } = await reply.inTurn(() =>
          agreements.copy(user, params.id, format),
        );
        reply.headers({
          'content-type': typeof content === 'string' ? `${mimeType}; charset=utf-8` : mimeType,
          'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
        });
        return content;
      },
    );
  }
};
