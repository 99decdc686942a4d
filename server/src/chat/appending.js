import DataLoader from 'dataloader';
import { ALERT_GAP } from '../../../rules/chat.js';
import { empty, join, raw, sql } from '../core/sql.js';
import { closedReason, forEachSide } from './queries.js';

const MOST_TOGETHER = 50;
const QUIET_SINCE = raw(`turn.now - interval '${ALERT_GAP} milliseconds'`);

const countForRecipient = (mine) => sql`
  ${mine('unread')} = ${mine('unread')} + (${mine('id')} = recipient_id)::integer,
  ${mine('alert_seq')} = coalesce(${mine('alert_seq')}, case
    when ${mine('id')} = recipient_id and (${mine('alerted_at')} > ${QUIET_SINCE}) is not true
    then m.seq end)`;

// Takes each thread's next `seq`, stores its first draft and queues the push. The drafts come
// through a subquery so that the planner, not knowing how many there are, keeps one plan.
const appending = ({ isInRegister }, ifLocked) => sql`
  with draft as (
    select distinct on ("threadId") place, fields.*
    from unnest((select $1::json[])) with ordinality given (draft, place),
      json_to_record(draft) fields ("threadId" uuid, "senderId" uuid, "clientId" uuid, text text,
        "imageUrl" text, payments jsonb, now timestamptz)
    order by "threadId", place
  ), turn as (
    select * from draft, lateral (
      select last_seq + 1 as seq, greatest(last_message_at, draft.now) as sent_at,
        other.id as recipient_id, sender.first_name as sender_name, sender.phone
      from threads t
      join users sender on sender.id = "senderId"
      join users other on other.id = case "senderId"
        when t.owner_id then t.asker_id when t.asker_id then t.owner_id end
      where t.id = "threadId" and ${closedReason(sql`"senderId"`)} is null
      for no key update of t ${ifLocked}) open
  ), m as (
    insert into messages (thread_id, seq, sender_id, client_id, text, image_url, payments, sent_at)
    select "threadId", seq, "senderId", "clientId", text, "imageUrl", payments, sent_at from turn
    on conflict (sender_id, thread_id, client_id) do nothing
    returning id, thread_id, seq, sent_at
  )
  update threads t
  set last_seq = m.seq, last_message_at = m.sent_at, ${join(forEachSide(countForRecipient))}
  from m join turn on "threadId" = m.thread_id
  where t.id = m.thread_id
  returning m.*, place, recipient_id, sender_name,
    ${isInRegister(sql`turn.phone`)} as is_sender_in_register,
    case when m.seq in (owner_alert_seq, asker_alert_seq) then (graphile_worker.add_job(
      'alertRecipient', json_build_object('threadId', t.id, 'userId', recipient_id))).id
    end as alert_job_id`;

/** Each way of storing a message gives nothing if it is a repeat or the sender may not write there. */
export const createAppender = ({ db, log, shield }) => {
  const waiting = appending(shield, empty).text;
  const skipping = appending(shield, sql`skip locked`).text;
  const appendAlone = (tx, draft) => tx.row({ text: waiting, values: [[draft]] });

  const appendAll = async (drafts) => {
    const rows = await db.rows({ text: skipping, values: [drafts] }).catch((err) => {
      if (drafts.length === 1) throw err;
      log.warn({ err }, 'messages not stored together');
      return [];
    });
    return drafts.map((_, index) => rows.find(({ place }) => place === index + 1));
  };
  const together = new DataLoader(appendAll, {
    cache: false,
    maxBatchSize: MOST_TOGETHER,
    batchScheduleFn: setImmediate,
  });

  return {
    appendAlone,
    /**
     * One statement and one commit serve all messages that arrive together. Any that it does not
     * store is tried alone, so a busy thread or a faulty message holds up no other.
     */
    appendWithOthers: async (draft) => (await together.load(draft)) ?? appendAlone(db, draft),
  };
};
