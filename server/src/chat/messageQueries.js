import { DELETED_USER } from '../../../rules/chat.js';
import { join, raw, sql } from '../core/sql.js';
import { isInRegister } from '../shield/register.js';
import { closedReason, forEachSide } from './queries.js';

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

// The busiest statement of all, so its text is built once.
const APPEND_FIELDS = [
  'threadId',
  'senderId',
  'clientId',
  'text',
  'imageUrl',
  'payments',
  'now',
  'quietSince',
];
const given = Object.fromEntries(APPEND_FIELDS.map((name, index) => [name, raw(`$${index + 1}`)]));

const countForRecipient = (mine) => sql`
  ${mine('unread')} = ${mine('unread')} + (${mine('id')} = recipient_id)::integer,
  ${mine('alert_seq')} = coalesce(${mine('alert_seq')}, case
    when ${mine('id')} = recipient_id and (${mine('alerted_at')} > ${given.quietSince}) is not true
    then m.seq end)`;

const APPEND = sql`
  with turn as (
    select last_seq + 1 as seq, greatest(last_message_at, ${given.now}) as sent_at,
      other.id as recipient_id
    from threads t
    join users other on other.id = case ${given.senderId}::uuid
      when t.owner_id then t.asker_id when t.asker_id then t.owner_id end
    where t.id = ${given.threadId} and ${closedReason(given.senderId)} is null
    for no key update of t
  ), m as (
    insert into messages (thread_id, seq, sender_id, client_id, text, image_url, payments, sent_at)
    select ${given.threadId}, seq, ${given.senderId}, ${given.clientId}, ${given.text},
      ${given.imageUrl}, ${given.payments}, sent_at
    from turn
    on conflict (sender_id, thread_id, client_id) do nothing
    returning id, seq, sent_at
  )
  update threads t
  set last_seq = m.seq, last_message_at = m.sent_at, ${join(forEachSide(countForRecipient))}
  from turn, m, users sender
  where t.id = ${given.threadId} and sender.id = ${given.senderId}
  returning m.*, recipient_id, sender.first_name as sender_name,
    ${isInRegister(sql`sender.phone`)} as is_sender_in_register,
    case when m.seq in (owner_alert_seq, asker_alert_seq) then (graphile_worker.add_job(
      'alertRecipient', json_build_object('threadId', t.id, 'userId', recipient_id))).id
    end as alert_job_id`.text;

/**
 * Takes the thread's next `seq`, stores the message and queues its push, all in one statement.
 * Gives nothing if the message is a repeat or the sender may not write there.
 */
export const appendMessage = (db, message) =>
  db.row({ text: APPEND, values: APPEND_FIELDS.map((name) => message[name]) });
