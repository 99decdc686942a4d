import { IN_REVIEW } from '../../../rules/publishing.js';
import { seats } from '../chat/queries.js';
import { raw, sql } from '../core/sql.js';
import { isInRegister } from './register.js';

export const findStanding = (db, userId) =>
  db.row(sql`
    select first_name, ${isInRegister(sql`u.phone`)} as is_in_register
    from users u where id = ${userId} and first_name is not null`);

/** With no approved version, what is paused or sold cannot come back without review either. */
export const holdRecordsOf = (db, table, { userId, reason, now }) =>
  db.rows(sql`
    update ${raw(table)}
    set hold_reason = coalesce(hold_reason, ${reason}), approved_version = null,
      status = case status when 'active' then ${IN_REVIEW} else status end,
      updated_at = case status when 'active' then ${now} else updated_at end
    where owner_id = ${userId} and deleted_at is null
    returning id, status`);

export const holdIfOwnerInRegister = (db, table, id, reason) =>
  db.rows(sql`
    update ${raw(table)} r set hold_reason = coalesce(hold_reason, ${reason})
    from users u where r.id = ${id} and u.id = r.owner_id and ${isInRegister(sql`u.phone`)}`);

export const replaceOpenReason = (db, userId, from, to) =>
  db.rows(sql`
    update moderation_cases set reasons = array_replace(reasons, ${from}, ${to})
    where subject_id = ${userId} and status = 'open' and ${from} = any (reasons)`);

/** Notes those who chatted with the person `since` and were not told yet, and gives them. */
export const insertNotices = (db, aboutUserId, since) =>
  db.rows(sql`
    with contacts as (
      select distinct on (other_id) other_id as user_id, t.id as thread_id
      from ${seats} t join users u on u.id = other_id and u.first_name is not null
      where t.user_id = ${aboutUserId} and last_seq > 0 and last_message_at >= ${since}
      order by other_id, last_message_at desc
    ), untold as (
      insert into shield_notices (about_user_id, user_id)
      select ${aboutUserId}, user_id from contacts
      on conflict do nothing returning user_id
    )
    select * from contacts join untold using (user_id)`);

export const deleteNotices = (db, aboutUserId) =>
  db.rows(sql`delete from shield_notices where about_user_id = ${aboutUserId} returning user_id`);
