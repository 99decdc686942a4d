import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

const isUnconfirmedBy = (id) => sql`reporter_id = ${id} and status <> 'confirmed'`;

export const personalFraud = ({ reviewCase }) => ({
  export: lists(({ id }) => ({
    fraudReports: sql`
      select id, phone, upi_id, name, description, evidence, status, public_summary, dismiss_reason,
        created_at, decided_at
      from fraud_reports where reporter_id = ${id} order by created_at`,
    fraudDisputes: sql`
      select id, entry_name, reason, evidence, status, created_at, decided_at
      from fraud_disputes where disputer_id = ${id} order by created_at`,
  })),

  // Or the entry would still read as disputed.
  hide: async (tx, { id }) => {
    await reviewCase.lock(tx);
    await tx.rows(sql`delete from fraud_disputes where disputer_id = ${id} and status = 'pending'`);
  },

  records: ({ id }) => sql`
    select id from fraud_reports where ${isUnconfirmedBy(id)}
    union all select id from fraud_disputes where disputer_id = ${id}`,

  // A confirmed entry stays, with the moderator's summary alone.
  erase: statements(({ id }) => [
    sql`delete from fraud_reports where ${isUnconfirmedBy(id)}`,
    sql`update fraud_reports set description = '', evidence = '{}' where reporter_id = ${id}`,
  ]),
});
