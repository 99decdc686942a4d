import { auditEntryReply, auditQuery } from '../../../rules/audit.js';
import { pageOf } from '../../../rules/paging.js';

export const auditRoutes = async (api, { audit }) => {
  api.get(
    '/moderation/audit',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'What moderators did, newest first',
        querystring: auditQuery,
        response: { 200: pageOf(auditEntryReply) },
      },
    },
    ({ user, query }) => audit.list(user, query),
  );
};
