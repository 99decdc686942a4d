import { MAX_UNREAD_COUNT } from '../../../rules/notifications.js';
import { pageByTime } from '../core/paging.js';
import { allOf, sql, values } from '../core/sql.js';
import { pushTokensOf } from '../sessions/queries.js';

export const insertNotification = (db, notification) =>
  db.row(sql`insert into notifications ${values(notification)} returning *`);

export const findNotification = (db, id) =>
  db.row(sql`
    select n.*, ${pushTokensOf(sql`u.id`)} as tokens
    from notifications n join users u on u.id = n.user_id and u.deleted_at is null
    where n.id = ${id}`);

export const pageOfInbox = (db, userId, paging) =>
  pageByTime(db, sql`select * from notifications where user_id = ${userId}`, paging);

const unreadBy = (userId) => sql`user_id = ${userId} and read_at is null`;

export const countUnread = (db, userId) =>
  db.row(sql`
    select count(*)
    from (select from notifications where ${unreadBy(userId)} limit ${MAX_UNREAD_COUNT}) unread`);

export const markRead = (db, userId, { id, upTo, aboutUserId, link }, now) =>
  db.rows(sql`
    update notifications set read_at = ${now}
    where ${allOf(
      unreadBy(userId),
      id && sql`id = ${id}`,
      upTo && sql`created_at <= ${upTo}`,
      link && sql`(about_user_id, link) = (${aboutUserId}, ${link})`,
    )}`);
