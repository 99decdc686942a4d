import { links } from '../../../rules/links.js';
import { neighbourhoodOf } from '../../../rules/neighbourhood.js';
import { placeOfCell, titleInCell } from '../areas/cells.js';
import { conflict, found } from '../core/errors.js';
import { createScreened } from '../flags/screened.js';
import * as queries from './queries.js';

const POSTS = {
  targetType: 'post',
  table: 'posts',
  lockOrder: 'id',
  describe: ({ id, areaKey, images, tags }) => ({
    title: [titleInCell('Post', areaKey), ...tags].join(' #'),
    photos: images,
    link: links.post(id),
  }),
};

const COMMENTS = {
  targetType: 'comment',
  table: 'comments',
  lockOrder: 'post_id',
  lockParent: queries.lockPostOfComment,
  describe: ({ postId }) => ({ title: 'Comment on a post', photos: [], link: links.post(postId) }),
};

const withLocality = (post) => ({ ...post, areaName: placeOfCell(post.areaKey).name });

export const createCommunity = (parts) => {
  const { db, accounts, notifications } = parts;
  const posts = createScreened(parts, POSTS);
  const comments = createScreened(parts, COMMENTS);

  const read = async (tx, viewer, id) =>
    withLocality(found(await queries.findReadablePost(tx, viewer, id), 'post'));

  /** A post that may be liked or commented on, locked so that it stays so. */
  const lockShown = async (tx, viewer, id) => {
    await posts.lock(tx, id);
    const post = await read(tx, viewer, id);
    if (!post.isShown) throw conflict('post_hidden', 'A hidden post takes no likes or comments.');
    return post;
  };

  const changeLike = (change) => (user, postId) =>
    db.transaction(async (tx) => {
      await lockShown(tx, user, postId);
      await change(tx, { postId, userId: user.id });
      return read(tx, user, postId);
    });

  // The comment is not quoted: nobody has screened it yet, and a push cannot be taken back.
  const tellOfComment = async (tx, post, { id, author }) => {
    if (post.authorId === author.id) return;
    if (!(await queries.findCommentShownTo(tx, post.authorId, id))) return;
    await notifications.send(tx, post.authorId, {
      title: `${author.firstName} commented on your post`,
      body: 'Open it to read and reply.',
      link: links.post(post.id),
      aboutUserId: author.id,
    });
  };

  return {
    handedIn: [posts.handedIn, comments.handedIn],

    feed: async (viewer, { areaKey, ...query }) => {
      const areaKeys = areaKey && neighbourhoodOf(areaKey);
      const page = await queries.pageOfFeed(db, viewer, { ...query, areaKeys });
      return { ...page, items: page.items.map(withLocality) };
    },

    read: (viewer, id) => read(db, viewer, id),

    post: async (tx, author, { images, ...content }) => {
      await accounts.lockActive(tx, author.id);
      const { id } = await posts.create(tx, author, { ...content, pictures: { images } });
      return read(tx, author, id);
    },

    removePost: (user, postId) =>
      posts.removeOwn(user, postId, async (tx) => {
        for (const { id } of await queries.listCommentsUnderReview(tx, postId)) {
          await comments.withdrawCase(tx, id);
        }
      }),

    like: changeLike(queries.insertLike),
    unlike: changeLike(queries.deleteLike),

    listComments: async (viewer, postId, paging) => {
      await read(db, viewer, postId);
      return queries.pageOfComments(db, viewer, postId, paging);
    },

    comment: async (tx, author, postId, { text }) => {
      await accounts.lockActive(tx, author.id);
      const post = await lockShown(tx, author, postId);
      const { id } = await comments.create(tx, author, { postId, text });
      const comment = await queries.findComment(tx, id);
      await tellOfComment(tx, post, comment);
      return comment;
    },

    removeComment: (user, id) => comments.removeOwn(user, id),
  };
};
