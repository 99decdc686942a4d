import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

/** `onSuspend` is what takes a person's posts and comments out of sight. */
export const personalCommunity = (onSuspend) => ({
  export: lists(({ id }) => ({
    posts: sql`
      select id, area_key, text, images, tags, status, removal_reason, created_at from posts
      where author_id = ${id} order by created_at`,
    comments: sql`
      select id, post_id, text, status, removal_reason, created_at from comments
      where author_id = ${id} order by created_at`,
    likes: sql`select post_id from post_likes where user_id = ${id}`,
  })),

  hide: (tx, { id }) => onSuspend(tx, { userId: id, isSuspended: true }),

  // Other people's comments go with the post that they are on.
  records: ({ id }) => sql`
    select id from posts where author_id = ${id}
    union select id from comments where author_id = ${id}
    union select c.id from comments c join posts p on p.id = c.post_id where p.author_id = ${id}`,
});
