import {
  historyQuery,
  messageReply,
  readMarkInput,
  threadInput,
  threadQuery,
  threadReply,
  unreadReply,
} from '../../../rules/chat.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf } from '../../../rules/paging.js';

export const chatRoutes = async (api, { chat }) => {
  api.post(
    '/threads',
    {
      schema: {
        summary: 'Open my chat about a listing or an item',
        body: threadInput,
        response: { 201: threadReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => chat.open(tx, user, body)),
  );

  api.get(
    '/threads',
    {
      schema: {
        summary: 'My chats, the most recently written first',
        querystring: threadQuery,
        response: { 200: pageOf(threadReply) },
      },
    },
    ({ user, query }) => chat.list(user, query),
  );

  api.get(
    '/threads/unread',
    { schema: { summary: 'How many messages I have not read', response: { 200: unreadReply } } },
    ({ user }) => chat.unread(user),
  );

  api.get(
    '/threads/:id',
    { schema: { summary: 'One of my chats', params: idParams, response: { 200: threadReply } } },
    ({ user, params }) => chat.read(user, params.id),
  );

  api.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Messages, newest first, or with afterSeq those that came later, oldest first',
        params: idParams,
        querystring: historyQuery,
        response: { 200: pageOf(messageReply) },
      },
    },
    ({ user, params, query }) => chat.history(user, params.id, query),
  );

  api.post(
    '/threads/:id/read',
    { schema: { summary: 'Mark a chat read up to seq', params: idParams, body: readMarkInput } },
    ({ user, params, body }, reply) => reply.emptyAfter(chat.markRead(user, params.id, body.seq)),
  );
};
