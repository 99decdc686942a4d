import { notBlockedBy } from '../blocks/queries.js';
import { pageByTime, readCursor, timeAndId, toPage } from '../core/paging.js';
import { allOf, sql, values } from '../core/sql.js';

const author = sql`(select public_person(u) from users u where u.id = author_id) as author`;

const postFor = (viewer) => sql`
  p.*, ${author},
  (select true from post_likes where post_id = p.id and user_id = ${viewer.id}) is true as is_liked`;

/** The newest of each cell, from an index alone, are merged; only the page's posts are then read. */
export const pageOfFeed = async (db, viewer, { areaKeys, tag, cursor, limit }) => {
  const after = readCursor(cursor, timeAndId);
  const top = sql`order by created_at desc, id desc limit ${limit + 1}`;
  const newest = sql`(
    select id, created_at from ${tag ? sql`tagged_posts` : sql`posts`}
    where ${allOf(
      areaKeys && sql`area_key = cell`,
      tag ? sql`tag = ${tag}` : sql`is_shown`,
      after && sql`(created_at, id) < (${after[0]}, ${after[1]})`,
      notBlockedBy(viewer.id, 'author_id'),
    )}
    ${top}) newest`;
  const rows = await db.rows(sql`
    select ${postFor(viewer)} from posts p
    where p.id = any(array(
      select id from ${areaKeys ? sql`unnest(${areaKeys}::text[]) cell, lateral ${newest}` : newest}
      ${top}))
    order by p.created_at desc, p.id desc`);
  return toPage(rows, limit, (post) => [post.createdAt, post.id]);
};

/** Its author and moderators can still open a hidden post. */
export const findReadablePost = (db, viewer, id) =>
  db.row(sql`
    select ${postFor(viewer)} from posts p
    where p.id = ${id} and (
      p.author_id = ${viewer.id} or ${viewer.isModerator}
      or (p.is_shown and ${notBlockedBy(viewer.id, 'p.author_id')}))`);

export const insertLike = (db, like) =>
  db.rows(sql`insert into post_likes ${values(like)} on conflict do nothing`);

export const deleteLike = (db, { postId, userId }) =>
  db.rows(sql`delete from post_likes where post_id = ${postId} and user_id = ${userId}`);

export const findComment = (db, id) =>
  db.row(sql`select *, ${author} from comments where id = ${id}`);

export const pageOfComments = (db, viewer, postId, paging) =>
  pageByTime(
    db,
    sql`
      select *, ${author} from comments
      where post_id = ${postId} and is_shown and ${notBlockedBy(viewer.id, 'author_id')}`,
    paging,
    { oldestFirst: true },
  );

export const findCommentShownTo = (db, viewerId, id) =>
  db.row(sql`select id from comments where id = ${id} and ${notBlockedBy(viewerId, 'author_id')}`);

export const lockPostOfComment = (db, commentId) =>
  db.rows(sql`
    select from posts where id = (select post_id from comments where id = ${commentId})
    for no key update`);

export const listCommentsUnderReview = (db, postId) =>
  db.rows(sql`
    select id from comments c
    where post_id = ${postId}
      and exists (select from moderation_cases where target_id = c.id and status = 'open')`);
