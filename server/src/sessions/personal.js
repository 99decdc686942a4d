import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalSessions = (sessions) => ({
  export: lists(({ id }) => ({
    signIns: sql`select refreshed_at as last_used_at from sessions where user_id = ${id}`,
  })),

  hide: async (tx, { id }) => {
    await tx.rows(sql`delete from sessions where user_id = ${id}`);
    sessions.announceChange(tx, { userId: id, disconnect: true });
  },
});
