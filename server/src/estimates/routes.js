import { estimateInput, estimateReply } from '../../../rules/estimates.js';
import { fairRentReply } from '../../../rules/fairRent.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

export const estimateRoutes = async (api, { estimates }) => {
  api.post(
    '/ai/estimate',
    {
      config: { rate: 'tool' },
      schema: {
        summary: 'Estimate the rent of a home',
        body: estimateInput,
        response: { 201: estimateReply },
      },
    },
    ({ user, body }, reply) =>
      reply.created(
        (tx, figures) => estimates.store(tx, user, body, figures),
        () => estimates.figuresFor(body),
      ),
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

  api.get(
    '/listings/:id/fair-rent',
    {
      schema: {
        summary: "A listing's rent on its area's range",
        params: idParams,
        response: { 200: fairRentReply },
      },
    },
    ({ user, params }) => estimates.fairRent(user, params.id),
  );
};
