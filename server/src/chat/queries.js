import { pageByTime } from '../core/paging.js';
import { join, raw, sql, values } from '../core/sql.js';
import { isInRegister } from '../shield/register.js';

const OTHER_SIDE = { owner: 'asker', asker: 'owner' };

/** `columnsOf('owner')('unread')` is the column `owner_unread`. */
const columnsOf = (side) => (name) => raw(`${side}_${name}`);

/** `build(mine, theirs)` for the owner's side of a thread and then for the asker's. */
export const forEachSide = (build) =>
  Object.entries(OTHER_SIDE).map(([side, other]) => build(columnsOf(side), columnsOf(other), side));

/** Each thread twice, once as each member sees it. */
export const seats = sql`(${join(
  forEachSide(
    (mine, theirs, side) => sql`
      select *, ${raw(`'${side}'::text`)} as side,
        ${mine('id')} as user_id, ${theirs('id')} as other_id,
        ${mine('read_seq')} as read_seq, ${theirs('read_seq')} as other_read_seq,
        ${mine('unread')} as unread_count,
        ${mine('alert_seq')} as alert_seq, ${mine('alerted_at')} as alerted_at
      from threads`,
  ),
  ' union all ',
)})`;

/** Why `me` cannot write to the row of users named `other`, or null if they can. */
export const closedReason = (me) => sql`
  case
    when other.first_name is null then 'deleted'
    when exists (select from blocks where blocker_id = ${me} and blocked_id = other.id)
      then 'blocked_by_me'
    when exists (select from blocks where blocker_id = other.id and blocked_id = ${me})
      then 'blocked'
    when other.suspended_at is not null then 'suspended'
  end`;

const threadsOf = (userId) => sql`
  select t.id, t.context_type, t.context_id, t.side, t.user_id, t.created_at, t.last_message_at,
    t.last_seq, t.read_seq, t.other_read_seq, t.unread_count, t.alert_seq, t.alerted_at,
    case when other.first_name is not null then public_person(other) end as other,
    ${isInRegister(sql`other.phone`)} as is_other_in_register,
    ${closedReason(userId)} as closed_reason
  from ${seats} t left join users other on other.id = t.other_id
  where t.user_id = ${userId}`;

export const findThread = (db, userId, id) => db.row(sql`${threadsOf(userId)} and t.id = ${id}`);

export const pageOfThreads = (db, userId, { withMessages, ...paging }) =>
  pageByTime(
    db,
    withMessages ? sql`${threadsOf(userId)} and t.last_seq > 0` : threadsOf(userId),
    paging,
    { by: 'last_message_at' },
  );

export const findThreadRow = (db, id) => db.row(sql`select * from threads where id = ${id}`);

export const lockThreadRow = (db, id) =>
  db.rows(sql`select from threads where id = ${id} for no key update`);

export const findAsked = (db, askerId, contextId) =>
  db.row(sql`select id from threads where context_id = ${contextId} and asker_id = ${askerId}`);

export const insertThread = (db, thread) =>
  db.row(sql`
    insert into threads ${values(thread)}
    on conflict (context_id, asker_id) do update set asker_id = excluded.asker_id
    returning id`);

/** A member's view of a thread, with its next message held back until the transaction ends. */
export const lockThread = async (tx, userId, id) => {
  await tx.rows(sql`
    select from threads where id = ${id} and ${userId} in (owner_id, asker_id) for no key update`);
  return findThread(tx, userId, id);
};

export const sumUnread = (db, userId) =>
  db.row(sql`
    select coalesce(sum(unread_count), 0) as total from ${seats} t
    where user_id = ${userId} and unread_count > 0`);

export const saveReadMark = (db, { id, side, userId }, seq) => {
  const mine = columnsOf(side);
  return db.row(sql`
    update threads set ${mine('read_seq')} = ${seq}, ${mine('unread')} = later.count,
      ${mine('alert_seq')} = case when later.count > 0 then ${mine('alert_seq')} end,
      ${mine('alerted_at')} = null
    from (
      select count(*) from messages
      where thread_id = ${id} and seq > ${seq} and sender_id is distinct from ${userId}) later
    where id = ${id}`);
};

export const settleAlert = (db, { id, side }, alertedAt) => {
  const mine = columnsOf(side);
  return db.rows(sql`
    update threads set ${mine('alert_seq')} = null, ${mine('alerted_at')} = ${alertedAt}
    where id = ${id}`);
};

export const threadsAwaitingAlert = (db, userId) =>
  db.rows(sql`select id from ${seats} t where user_id = ${userId} and alert_seq is not null`);

export const threadsBetween = (db, userId, otherId) =>
  db.rows(sql`${threadsOf(userId)} and t.other_id = ${otherId}`);

export const findContexts = (db, { table, priceField }, ids) =>
  db.rows(sql`
    select id, status, is_shown, deleted_at, approved_title, photos[1] as photo,
      ${raw(priceField)} as price
    from ${raw(table)} where id = any(${ids})`);

export const findOpenReport = (db, threadId) =>
  db.row(sql`
    select subject_id from moderation_cases
    where target_id = ${threadId} and kind = 'content' and status = 'open'`);
