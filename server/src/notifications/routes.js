import { idParams } from '../../../rules/fields.js';
import { markReadInput, notificationReply, unreadReply } from '../../../rules/notifications.js';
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

  const response = { 200: unreadReply };

  api.get(
    '/me/notifications/unread',
    { schema: { summary: 'How many I have not read', response } },
    ({ user }) => notifications.countUnread(user),
  );

  api.post(
    '/me/notifications/read',
    { schema: { summary: 'Mark all as read, or all up to a time', body: markReadInput, response } },
    ({ user, body }) => notifications.markRead(user, body),
  );

  api.post(
    '/me/notifications/:id/read',
    { schema: { summary: 'Mark one as read', params: idParams, response } },
    ({ user, params }) => notifications.markRead(user, params),
  );
};
