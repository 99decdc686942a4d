import { idParams } from '../../../rules/fields.js';
import { checkInput, checkReply, latestCheckReply } from '../../../rules/propertyChecks.js';

const PATH = '/listings/:id/property-check';

export const propertyCheckRoutes = async (api, { propertyChecks }) => {
  api.get(
    PATH,
    {
      schema: {
        summary: "The latest check of my listing's property",
        params: idParams,
        response: { 200: latestCheckReply },
      },
    },
    ({ user, params }) => propertyChecks.latest(user, params.id),
  );

  api.post(
    PATH,
    {
      schema: {
        summary: "Send a document for my listing's street address",
        params: idParams,
        body: checkInput,
        response: { 201: checkReply },
      },
    },
    ({ user, params, body }, reply) =>
      reply.created((tx) => propertyChecks.submit(tx, user, params.id, body)),
  );
};
