import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalAudit = {
  // Who decided, and their private note, are the moderator's. Reports on chats are left out, since
  // only the other member can have sent one.
  export: lists(({ id }) => ({
    moderatorActions: sql`
      select action, target_type, target_id, created_at from audit_log
      where subject_id = ${id} and target_type <> 'thread'
      order by created_at`,
  })),

  // That a moderator acted stays on their record. On whom, and why, does not.
  erase: statements(({ id }) => [
    sql`update audit_log set note = null, target_id = id where subject_id = ${id}`,
  ]),
};
