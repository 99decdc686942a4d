import { pageByTime } from '../core/paging.js';
import { allOf, sql, values } from '../core/sql.js';

export const insertEntry = (db, entry) => db.rows(sql`insert into audit_log ${values(entry)}`);

// A moderator whom a fraud report names must not learn here who filed it.
const doesNotAccuse = (readerId) => sql`
  not exists (
    select from fraud_reports f join users reader on reader.phone in (f.phone, f.upi_phone)
    where f.id = entry.target_id and reader.id = ${readerId})`;

export const pageOfEntries = (db, { action, exceptAction, subjectId, readerId, ...paging }) =>
  pageByTime(
    db,
    sql`
      select entry.*,
        (select name from users where id = entry.actor_id) as actor_name,
        (select name from users where id = entry.subject_id) as subject_name
      from audit_log entry
      where ${allOf(
        action && sql`action = ${action}`,
        exceptAction && sql`action <> ${exceptAction}`,
        subjectId && sql`subject_id = ${subjectId}`,
        readerId && doesNotAccuse(readerId),
      )}`,
    paging,
  );
