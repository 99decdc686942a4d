import { notificationReply } from '../../../rules/notifications.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

export const notificationRoutes = async (api, { notifications }) => {
  api.get(
    '/me/notifications',
    {
      schema: {
        summary: 'My inbox',
        querystring: pageQuery,
        response: { 200: pageOf(notificationReply) },
      },
    },
    ({ user, query }) => notifications.inbox(user, query),
  );
};
