import { pageByTime } from '../core/paging.js';
import { sql, values } from '../core/sql.js';
import { shownTo } from '../publishing/queries.js';

export const insertSaved = (db, saved) =>
  db.rows(sql`insert into saved_listings ${values(saved)} on conflict do nothing`);

export const deleteSaved = (db, userId, listingId) =>
  db.rows(sql`delete from saved_listings where user_id = ${userId} and listing_id = ${listingId}`);

const savedBy = (viewer) => sql`
  saved_listings s join listings r
  on r.id = s.listing_id and s.user_id = ${viewer.id} and ${shownTo(viewer)}`;

export const listSavedIds = (db, viewer) =>
  db.row(sql`select array(select r.id from ${savedBy(viewer)}) as ids`);

export const pageOfSaved = (db, viewer, paging) =>
  pageByTime(
    db,
    sql`
      select r.*, s.saved_at, public_person(u) as owner
      from ${savedBy(viewer)} join users u on u.id = r.owner_id`,
    paging,
    { by: 'saved_at' },
  );
