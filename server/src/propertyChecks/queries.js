import { assignments, sql, values } from '../core/sql.js';

export const insertUnlessStanding = (db, check) =>
  db.row(sql`insert into property_checks ${values(check)} on conflict do nothing returning *`);

export const findCheck = (db, id) =>
  db.row(sql`
    select c.*, u.name as owner_name from property_checks c join users u on u.id = c.owner_id
    where c.id = ${id}`);

export const findLatest = (db, listingId) =>
  db.row(sql`
    select * from property_checks where listing_id = ${listingId}
    order by submitted_at desc limit 1`);

export const updateCheck = (db, id, changes) =>
  db.row(sql`update property_checks set ${assignments(changes)} where id = ${id} returning *`);

export const lapseStanding = (db, listingId) =>
  db.row(sql`
    update property_checks set status = 'lapsed'
    where listing_id = ${listingId} and status in ('pending', 'approved')
    returning id`);
