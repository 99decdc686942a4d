import { raw, sql } from '../core/sql.js';

export const LISTINGS_PER_BATCH = 200;

export const markConfirmed = (db, id, now) =>
  db.rows(sql`
    update listings set confirmed_free_at = ${now}, availability_asked_at = null where id = ${id}`);

// A listing that its owner is changing just now is left for the next run.
const changeOldest = (db, { change, among, time, before }) =>
  db.rows(sql`
    update listings set ${change}
    where id = any(array(
      select id from listings where is_shown and ${among} and ${time} <= ${before}
      order by ${time} limit ${raw(String(LISTINGS_PER_BATCH))} for no key update skip locked))
    returning id, owner_id, kind, type, area_name`);

export const markAsked = (db, confirmedBefore, now) =>
  changeOldest(db, {
    change: sql`availability_asked_at = ${now}`,
    among: sql`availability_asked_at is null`,
    time: sql`coalesce(confirmed_free_at, created_at)`,
    before: confirmedBefore,
  });

export const pauseUnanswered = (db, askedBefore, now) =>
  changeOldest(db, {
    change: sql`status = 'paused', updated_at = ${now}`,
    among: sql`availability_asked_at is not null`,
    time: sql`availability_asked_at`,
    before: askedBefore,
  });
