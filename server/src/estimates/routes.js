import { estimateInput, estimateReply } from '../../../rules/estimates.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

export const estimateRoutes = async (api, { estimates }) => {
  api.post(
    '/ai/estimate',
    {
      config: { rate: 'search' },
      schema: {
        summary: 'Estimate the rent of a home',
        body: estimateInput,
        response: { 201: estimateReply },
      },
    },
    async ({ user, body }, reply) => {
      // Before the transaction, which must not stay open while the AI thinks.
      const figures = await estimates.figuresFor(body);
      return reply.created((tx) => estimates.store(tx, user, body, figures));
    },
  );

  api.get(
    '/me/estimates',
    {
      schema: {
        summary: 'My estimates, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(estimateReply) },
      },
    },
    ({ user, query }) => estimates.listOwn(user, query),
  );
};
