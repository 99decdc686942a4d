import { assignments, sql, values } from '../core/sql.js';

export const insertSubmission = (db, submission) =>
  db.row(sql`insert into kyc_submissions ${values(submission)} returning *`);

export const findSubmission = (db, id) =>
  db.row(sql`select * from kyc_submissions where id = ${id}`);

export const updateSubmission = (db, id, changes) =>
  db.row(sql`
    update kyc_submissions set ${assignments(changes)} where id = ${id} returning *`);

/** Newest first. */
export const listSubmissions = (db, userId) =>
  db.rows(sql`
    select * from kyc_submissions where user_id = ${userId} order by submitted_at desc`);
