import { pageByTime } from '../core/paging.js';
import { raw, sql } from '../core/sql.js';

/** A filter that leaves out what the people whom a viewer has blocked wrote. */
export const notBlockedBy = (viewerId, authorColumn) =>
  sql`${raw(authorColumn)} <> all(array(select blocked_id from blocks where blocker_id = ${viewerId}))`;

export const insertBlock = (db, blockerId, blockedId, now) =>
  db.row(sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select ${blockerId}, id, ${now} from users where id = ${blockedId} and first_name is not null
    on conflict (blocker_id, blocked_id) do update set created_at = blocks.created_at
    returning *`);

export const deleteBlock = (db, blockerId, blockedId) =>
  db.rows(sql`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`);

export const pageOfBlocked = (db, blockerId, paging) =>
  pageByTime(
    db,
    sql`
      select u.id, b.created_at, public_person(u) as person
      from blocks b join users u on u.id = b.blocked_id
      where b.blocker_id = ${blockerId}`,
    paging,
  );
