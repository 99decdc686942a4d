import { assignments, sql, values } from '../core/sql.js';

const COLUMNS = sql`*, cardinality(property_doc_paths) as property_doc_count`;

export const insertSubmission = (db, submission) =>
  db.row(sql`insert into kyc_submissions ${values(submission)} returning ${COLUMNS}`);

export const findSubmission = (db, id) =>
  db.row(sql`select ${COLUMNS} from kyc_submissions where id = ${id}`);

export const updateSubmission = (db, id, changes) =>
  db.row(sql`
    update kyc_submissions set ${assignments(changes)} where id = ${id} returning ${COLUMNS}`);

/** Newest first. */
export const listSubmissions = (db, userId) =>
  db.rows(sql`
    select ${COLUMNS} from kyc_submissions where user_id = ${userId} order by submitted_at desc`);
