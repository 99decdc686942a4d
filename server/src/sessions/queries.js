import { sql, values } from '../core/sql.js';

/** SQL for the push tokens of the devices on which a user is signed in. */
export const pushTokensOf = (userId) => sql`
  array(select distinct push_token from sessions where user_id = ${userId} and push_token is not null)`;

export const insertSession = (db, session) =>
  db.row(sql`insert into sessions ${values(session)} returning id`);

export const insertTokens = (db, tokens) =>
  db.rows(sql`insert into session_tokens ${values(tokens)}`);

export const findCaller = (db, accessHash) =>
  db.row(sql`
    select u.id, u.is_moderator, u.suspended_at is not null as is_suspended,
      u.terms_accepted_at is not null as has_profile, t.session_id, t.issued_at
    from session_tokens t
    join sessions s on s.id = t.session_id
    join users u on u.id = s.user_id
    where t.access_hash = ${accessHash}`);

export const sessionsInGoodStanding = (db, ids) =>
  db.rows(sql`
    select s.id from sessions s join users u on u.id = s.user_id
    where s.id = any(${ids}) and u.suspended_at is null`);

export const lockByRefreshToken = (db, refreshHash) =>
  db.row(sql`
    select t.id, t.parent_id, t.issued_at, t.session_id, s.user_id, s.last_used_token_id
    from session_tokens t
    join sessions s on s.id = t.session_id
    where t.refresh_hash = ${refreshHash}
    for update of s`);

export const markUsed = (db, token, now) =>
  db.rows(sql`
    update sessions set last_used_token_id = ${token.id}, refreshed_at = ${now}
    where id = ${token.sessionId}`);

export const deleteSession = (db, id) => db.rows(sql`delete from sessions where id = ${id}`);

export const deleteOlderThan = async (db, time) => {
  await db.rows(sql`delete from sessions where refreshed_at < ${time}`);
  await db.rows(sql`delete from session_tokens where issued_at < ${time}`);
};
