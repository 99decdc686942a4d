import { sql, values } from '../core/sql.js';

export const insertFlag = (db, flag) =>
  db.row(sql`
    insert into flags ${values(flag)}
    on conflict (case_id, reporter_id) do update set reason = excluded.reason
    returning *`);

/** People flagging in this case whom a moderator has not already overruled on the same target. */
export const countFreshFlaggers = (db, caseId) =>
  db.row(sql`
    select count(*) from flags f
    where f.case_id = ${caseId} and not exists (
      select from flags earlier
      where (earlier.reporter_id, earlier.target_id) = (f.reporter_id, f.target_id)
        and earlier.case_id <> f.case_id)`);
