import { centreOf } from '../../../rules/geo.js';
import { notBlockedBy } from '../blocks/queries.js';
import { pageByTime } from '../core/paging.js';
import { allOf, sql, values } from '../core/sql.js';
import { conditionsFor } from '../listings/queries.js';
import { shownTo } from '../publishing/queries.js';
import { circleAround, within } from '../publishing/circle.js';

/** The cell of searches that have no circle. */
export const ANYWHERE = '';

export const findSame = (db, userId, filters) =>
  db.row(sql`select * from saved_searches where user_id = ${userId} and filters = ${filters}`);

export const countOwn = (db, userId) =>
  db.row(sql`select count(*) from saved_searches where user_id = ${userId}`);

export const insertSearch = (db, search, cells) =>
  db.row(sql`
    with saved as (insert into saved_searches ${values(search)} returning *),
    covered as (
      insert into saved_search_cells (cell, search_id)
      select unnest(${cells}::text[]), id from saved)
    select * from saved`);

export const pageOfOwn = (db, userId, paging) =>
  pageByTime(db, sql`select * from saved_searches where user_id = ${userId}`, paging);

export const deleteOwn = (db, userId, id) =>
  db.row(sql`delete from saved_searches where id = ${id} and user_id = ${userId} returning id`);

export const markFirstLive = (db, listingId, now) =>
  db.rows(sql`
    update listings set first_live_at = ${now} where id = ${listingId} and first_live_at is null`);

/** Of a listing's own cell and `ANYWHERE`, those that some search covers. */
export const listWatchedCells = (db, listingId) =>
  db.rows(sql`
    select watched.cell from listings r, unnest(array[r.cell, ${ANYWHERE}]) watched(cell)
    where r.id = ${listingId}
      and exists (select from saved_search_cells c where c.cell = watched.cell)`);

/** The next searches over a cell that were saved before a listing first went live. */
export const listCandidates = (db, listing, { cell, afterId, limit }) =>
  db.rows(sql`
    select s.id, s.user_id, s.filters
    from saved_search_cells c
    join saved_searches s on s.id = c.search_id
    join users u on u.id = s.user_id
    where ${allOf(
      sql`c.cell = ${cell}`,
      afterId && sql`c.search_id > ${afterId}`,
      sql`s.created_at <= ${listing.firstLiveAt}`,
      sql`u.id <> ${listing.ownerId} and u.suspended_at is null`,
      notBlockedBy(listing.ownerId, 'u.id'),
    )}
    order by c.search_id limit ${limit}`);

/** Gives a row if running the search would find the listing, and its person is yet to be told. */
export const claimAlert = (db, { userId, filters }, listingId) =>
  db.row(sql`
    insert into search_alerts (user_id, listing_id)
    select ${userId}, r.id from listings r
    where ${allOf(
      sql`r.id = ${listingId}`,
      shownTo({ id: userId }),
      ...conditionsFor(filters),
      filters.geohash && within(circleAround(centreOf(filters.geohash), filters.radiusKm)),
    )}
    on conflict do nothing returning user_id`);
