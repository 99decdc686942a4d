import { flagInput, flagReply } from '../../../rules/flags.js';

export const flagRoutes = async (api, { flags }) => {
  api.post(
    '/flags',
    { schema: { summary: 'Report something', body: flagInput, response: { 201: flagReply } } },
    ({ user, body }, reply) => reply.created((tx) => flags.raise(tx, user, body)),
  );
};
