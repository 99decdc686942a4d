import { assignments, raw, sql, values } from '../core/sql.js';

export const insertFlag = (db, flag) =>
  db.row(sql`
    insert into flags ${values(flag)}
    on conflict (case_id, reporter_id) do update set reason = excluded.reason
    returning *`);

/**
 * People flagging in this case whom a moderator has not already overruled on the same target. They
 * are counted by number, since one person can delete their account and join again.
 */
export const countFreshFlaggers = (db, caseId) =>
  db.row(sql`
    select count(distinct coalesce(u.phone, u.former_phone))
    from flags f join users u on u.id = f.reporter_id
    where f.case_id = ${caseId} and not exists (
      select from flags earlier
      where (earlier.reporter_id, earlier.target_id) = (f.reporter_id, f.target_id)
        and earlier.case_id <> f.case_id)`);

/** Queries for a table of screened content: `posts`, `comments` or `safety_reports`. */
export const screenedQueries = (kind) => {
  const table = raw(kind.table);
  return {
    insert: (db, record) => db.row(sql`insert into ${table} ${values(record)} returning *`),

    find: (db, id) => db.row(sql`select * from ${table} where id = ${id}`),

    lock: (db, id) => db.row(sql`select * from ${table} where id = ${id} for no key update`),

    update: (db, id, changes) =>
      db.row(sql`update ${table} set ${assignments(changes)} where id = ${id} returning *`),

    remove: (db, id) => db.rows(sql`delete from ${table} where id = ${id}`),

    listByAuthor: (db, authorId) =>
      db.rows(sql`
        select id from ${table} where author_id = ${authorId} order by ${raw(kind.lockOrder)}`),
  };
};
