import { COUNTED_STATUSES } from '../../../rules/publishing.js';
import { notBlockedBy } from '../blocks/queries.js';
import { pageByTime } from '../core/paging.js';
import { assignments, raw, sql, values } from '../core/sql.js';

/** What anyone may see, as a filter on records `r`. Search, detail and saved lists share it. */
export const shownTo = (viewer) => sql`r.is_shown and ${notBlockedBy(viewer.id, 'r.owner_id')}`;

const readableBy = (viewer) => sql`
  r.deleted_at is null and (
    r.owner_id = ${viewer.id} or (${viewer.isModerator} and r.status <> 'draft')
    or ${shownTo(viewer)})`;

/** Queries for a table of published records: `listings` or `items`. */
export const queriesFor = (tableName) => {
  const table = raw(tableName);
  const withOwner = sql`
    select r.*, public_person(u) as owner from ${table} r join users u on u.id = r.owner_id`;

  return {
    insert: (db, record) => db.row(sql`insert into ${table} ${values(record)} returning *`),

    update: (db, id, changes) =>
      db.row(sql`update ${table} set ${assignments(changes)} where id = ${id} returning *`),

    lock: (db, id) =>
      db.row(sql`select * from ${table} where id = ${id} and deleted_at is null for no key update`),

    find: (db, id) => db.row(sql`${withOwner} where r.id = ${id}`),

    findReadable: (db, viewer, id) =>
      db.row(sql`${withOwner} where r.id = ${id} and ${readableBy(viewer)}`),

    pageOfOwn: (db, ownerId, paging) =>
      pageByTime(
        db,
        sql`${withOwner} where r.owner_id = ${ownerId} and r.deleted_at is null`,
        paging,
      ),

    markOwnerSuspended: (db, { userId, isSuspended }) =>
      db.rows(sql`update ${table} set owner_suspended = ${isSuspended} where owner_id = ${userId}`),

    countTowardsLimit: (db, ownerId) =>
      db.row(sql`
        select count(*) from ${table}
        where owner_id = ${ownerId} and status = any(${COUNTED_STATUSES})`),
  };
};

export const insertPriceChange = (db, change) =>
  db.rows(sql`insert into price_changes ${values(change)}`);

export const deletePriceChangesBefore = (db, time) =>
  db.rows(sql`delete from price_changes where changed_at < ${time}`);
