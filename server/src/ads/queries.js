import { pageByTime } from '../core/paging.js';
import { assignments, sql, values } from '../core/sql.js';

export const insertAd = (db, ad) => db.row(sql`insert into ads ${values(ad)} returning *`);

export const lockAd = (db, id) => db.row(sql`select * from ads where id = ${id} for update`);

export const updateAd = (db, id, changes) =>
  db.row(sql`update ads set ${assignments(changes)} where id = ${id} returning *`);

export const deleteAd = (db, id) => db.row(sql`delete from ads where id = ${id} returning *`);

export const countLiveAds = (db) => db.row(sql`select count(*) from ads where is_active`);

export const pageOfLiveAds = (db, paging) =>
  pageByTime(db, sql`select * from ads where is_active`, paging);

export const pageOfAds = (db, paging) => pageByTime(db, sql`select * from ads`, paging);
