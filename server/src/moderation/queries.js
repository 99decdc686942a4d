import { pageByTime } from '../core/paging.js';
import { allOf, assignments, sql, values } from '../core/sql.js';

export const openOrJoinCase = (db, newCase) =>
  db.row(sql`
    insert into moderation_cases as c ${values(newCase)}
    on conflict (target_id, kind) where status = 'open' do update
    set reasons = c.reasons || array(select unnest(excluded.reasons) except select unnest(c.reasons))
    returning *`);

export const withdrawCase = (db, { kind, targetId }, now) =>
  db.rows(sql`
    update moderation_cases set status = 'withdrawn', decided_at = ${now}
    where target_id = ${targetId} and kind = ${kind} and status = 'open'`);

export const findCase = (db, id) => db.row(sql`select * from moderation_cases where id = ${id}`);

export const closeCase = (db, id, outcome) =>
  db.row(sql`
    update moderation_cases set ${assignments(outcome)}
    where id = ${id} and status = 'open'
    returning *`);

export const pageOfOpenCases = (db, { kind, ...paging }) =>
  pageByTime(
    db,
    sql`
      select * from moderation_cases
      where ${allOf(sql`status = 'open'`, kind && sql`kind = ${kind}`)}`,
    paging,
    { by: 'opened_at', oldestFirst: true },
  );
