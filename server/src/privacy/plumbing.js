import { statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

const holding = (...texts) => texts.map((text) => `%${text.replaceAll('_', '\\_')}%`);

/** The short-lived rows that belong to no topic. Other people's may name the person too. */
export const personalPlumbing = {
  erase: statements(({ id, phone, phoneHash, deletedAt }) => [
    sql`delete from idempotency_keys where reply::text like any(${holding(id, phone)})`,
    // Later uses of the number count against its next account.
    sql`
      delete from allowance_uses
      where key like any(${holding(id)})
        or (key like any(${holding(phoneHash)}) and used_at <= ${deletedAt})`,
    // The queue's public view leaves payloads out.
    sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker._private_jobs where payload::text like any(${holding(id)})))`,
    sql`delete from socket_io_attachments where position(${Buffer.from(id)} in payload) > 0`,
  ]),
};
