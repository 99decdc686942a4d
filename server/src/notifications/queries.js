import { pageByTime } from '../core/paging.js';
import { sql, values } from '../core/sql.js';

export const insertNotification = (db, notification) =>
  db.row(sql`insert into notifications ${values(notification)} returning *`);

export const findNotification = (db, id) =>
  db.row(sql`select * from notifications where id = ${id}`);

export const pageOfInbox = (db, userId, paging) =>
  pageByTime(db, sql`select * from notifications where user_id = ${userId}`, paging);
