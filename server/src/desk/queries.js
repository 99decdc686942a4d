import { sql } from '../core/sql.js';

export const countCasesOf = (db, subjectId) =>
  db.row(sql`
    select count(*) filter (where status = 'open') as open,
      count(*) filter (where status = 'approved') as approved,
      count(*) filter (where status = 'rejected') as rejected
    from moderation_cases where subject_id = ${subjectId}`);
