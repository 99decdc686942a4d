import { DELETED_USER } from '../../../rules/chat.js';
import { sql } from '../core/sql.js';
import { isInRegister } from '../shield/register.js';

// A deleted person's words stay, tied to nobody. Their photos go.
const messages = sql`
  select m.id, m.thread_id, m.seq, m.client_id, m.text, m.sent_at, u.id as sender_id,
    coalesce(u.first_name, ${DELETED_USER}) as sender_name,
    case when u.id is not null then m.image_url end as image_url,
    case when u.id is not null then m.payments end as payments,
    ${isInRegister(sql`u.phone`)} as is_sender_in_register
  from messages m left join users u on u.id = m.sender_id and u.first_name is not null`;

export const messagesBefore = (db, threadId, seq, limit) =>
  db.rows(sql`
    ${messages} where m.thread_id = ${threadId} and m.seq between ${seq - limit} and ${seq - 1}
    order by m.seq desc`);

export const messagesAfter = (db, threadId, seq, limit) =>
  db.rows(sql`
    ${messages} where m.thread_id = ${threadId} and m.seq between ${seq + 1} and ${seq + limit}
    order by m.seq`);

export const lastMessagesOf = (db, threads) =>
  db.rows(sql`
    ${messages}
    join unnest(
      ${threads.map(({ id }) => id)}::uuid[], ${threads.map(({ lastSeq }) => lastSeq)}::integer[]
    ) as last (thread_id, seq) on (m.thread_id, m.seq) = (last.thread_id, last.seq)`);

export const findSent = (db, { senderId, threadId, clientId }) =>
  db.row(sql`
    select id, seq, sent_at from messages
    where sender_id = ${senderId} and thread_id = ${threadId} and client_id = ${clientId}`);

export const setImageAudience = (db, threadId, audience) =>
  db.rows(sql`
    update media_uses set audience = ${audience}
    where audience <> ${audience} and record_id in (
      select id from messages where thread_id = ${threadId} and image_url is not null)`);
