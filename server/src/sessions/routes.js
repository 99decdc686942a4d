import { refreshInput, tokensReply } from '../../../rules/accounts.js';

export const sessionRoutes = async (api, { sessions }) => {
  const config = { access: 'open' };

  api.post(
    '/auth/refresh',
    {
      config,
      schema: { summary: 'Rotate the tokens', body: refreshInput, response: { 200: tokensReply } },
    },
    ({ body }) => sessions.refresh(body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { config, schema: { summary: 'Sign out', body: refreshInput } },
    ({ body }, reply) => reply.emptyAfter(sessions.end(body.refreshToken)),
  );
};
