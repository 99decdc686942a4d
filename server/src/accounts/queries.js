import { assignments, sql, values } from '../core/sql.js';
import { pushTokensOf } from '../sessions/queries.js';

export const saveCode = (db, code) =>
  db.rows(sql`
    insert into sign_in_codes ${values(code)}
    on conflict (phone_hash) do update
    set code_hash = excluded.code_hash, sent_at = excluded.sent_at, wrong_tries = 0`);

export const lockCode = (db, phoneHash) =>
  db.row(sql`select * from sign_in_codes where phone_hash = ${phoneHash} for update`);

export const countWrongTry = (db, phoneHash) =>
  db.rows(sql`
    update sign_in_codes set wrong_tries = wrong_tries + 1 where phone_hash = ${phoneHash}`);

export const deleteCode = (db, phoneHash) =>
  db.rows(sql`delete from sign_in_codes where phone_hash = ${phoneHash}`);

export const deleteCodesSentBefore = (db, time) =>
  db.rows(sql`delete from sign_in_codes where sent_at < ${time}`);

export const findOrCreateUser = (db, phone, now) =>
  db.row(sql`
    insert into users ${values({ phone, createdAt: now })}
    on conflict (phone) do update set phone = excluded.phone
    returning *`);

export const findUser = (db, id) => db.row(sql`select * from users where id = ${id}`);

export const listIdsWithPhones = async (db, phones) =>
  (await db.rows(sql`select id from users where phone = any(${phones})`)).map(({ id }) => id);

export const lockUser = (db, id) =>
  db.row(sql`select * from users where id = ${id} for no key update`);

export const updateUser = (db, id, changes) =>
  db.rows(sql`update users set ${assignments(changes)} where id = ${id}`);

export const closeUser = (db, { id, deletedAt }) =>
  db.rows(sql`
    update users
    set deleted_at = ${deletedAt}, former_phone = phone, phone = null, name = null,
      first_name = null, city = null, avatar_url = null, habits = '{}', terms_accepted_at = null,
      is_moderator = false, kyc_status = 'none', kyc_reject_reason = null, badge = null
    where id = ${id}`);

export const listDeletedBefore = (db, time) =>
  db.rows(sql`select id from users where deleted_at <= ${time} order by deleted_at`);

export const deleteUser = (db, id) => db.rows(sql`delete from users where id = ${id}`);

export const setModerator = (db, phone, isModerator) =>
  db.row(sql`update users set is_moderator = ${isModerator} where phone = ${phone} returning name`);

export const listModerators = (db) =>
  db.rows(sql`select phone, name from users where is_moderator order by name`);

export const findProfile = (db, id) =>
  db.row(sql`
    select u.*, u.terms_accepted_at is not null as accepted_terms,
      u.suspended_at is not null as is_suspended,
      ${pushTokensOf(sql`u.id`)} as push_tokens,
      array(select blocked_id from blocks where blocker_id = u.id) as blocked
    from users u where u.id = ${id}`);
