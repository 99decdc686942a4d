import { sql, values } from '../core/sql.js';

export const insertEntry = (db, entry) => db.rows(sql`insert into audit_log ${values(entry)}`);
