import { exportReply, grievanceContactReply } from '../../../rules/privacy.js';

export const privacyRoutes = async (api, { privacy, settings }) => {
  const config = { access: 'account' };

  api.delete('/me', { config, schema: { summary: 'Delete my account' } }, ({ user }, reply) =>
    reply.emptyAfter(privacy.deleteAccount(user)),
  );

  api.get(
    '/me/export',
    { config, schema: { summary: 'All my data', response: { 200: exportReply } } },
    ({ user }, reply) => reply.inTurn(() => privacy.exportData(user)),
  );

  api.get(
    '/grievance-contact',
    {
      config,
      schema: { summary: 'Whom to complain to', response: { 200: grievanceContactReply } },
    },
    async () => ({ contact: settings.grievanceContact ?? null }),
  );
};
