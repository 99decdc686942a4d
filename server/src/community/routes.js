import {
  commentInput,
  commentReply,
  feedQuery,
  likesReply,
  postInput,
  postReply,
} from '../../../rules/community.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

const byId = (summary, schema) => ({ schema: { summary, params: idParams, ...schema } });

export const communityRoutes = async (api, { community }) => {
  api.get(
    '/posts',
    {
      schema: {
        summary: 'Posts in an area and the eight around it, or else anywhere, newest first',
        querystring: feedQuery,
        response: { 200: pageOf(postReply) },
      },
    },
    ({ user, query }) => community.feed(user, query),
  );

  api.post(
    '/posts',
    { schema: { summary: 'Write a post', body: postInput, response: { 201: postReply } } },
    ({ user, body }, reply) => reply.created((tx) => community.post(tx, user, body)),
  );

  api.get('/posts/:id', byId('One post', { response: { 200: postReply } }), ({ user, params }) =>
    community.read(user, params.id),
  );

  api.delete('/posts/:id', byId('Delete my post'), ({ user, params }, reply) =>
    reply.emptyAfter(community.removePost(user, params.id)),
  );

  const likes = { response: { 200: likesReply } };
  api.put('/posts/:id/like', byId('Like a post', likes), ({ user, params }) =>
    community.like(user, params.id),
  );

  api.delete('/posts/:id/like', byId('Take my like back', likes), ({ user, params }) =>
    community.unlike(user, params.id),
  );

  api.get(
    '/posts/:id/comments',
    byId("A post's comments, oldest first", {
      querystring: pageQuery,
      response: { 200: pageOf(commentReply) },
    }),
    ({ user, params, query }) => community.listComments(user, params.id, query),
  );

  api.post(
    '/posts/:id/comments',
    byId('Comment on a post', { body: commentInput, response: { 201: commentReply } }),
    ({ user, params, body }, reply) =>
      reply.created((tx) => community.comment(tx, user, params.id, body)),
  );

  api.delete('/comments/:id', byId('Delete my comment'), ({ user, params }, reply) =>
    reply.emptyAfter(community.removeComment(user, params.id)),
  );
};
