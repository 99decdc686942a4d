import { pageByTime } from '../core/paging.js';
import { assignments, sql, values } from '../core/sql.js';

const ownedBy = (owner, id) => sql`id = ${id} and owner_id = ${owner.id}`;

export const insertAgreement = (db, agreement) =>
  db.row(sql`insert into agreements ${values(agreement)} returning *`);

export const measureAgreements = (db, owner) =>
  db.row(sql`
    select count(*), sum(octet_length(body) + octet_length(fields::text)) as bytes
    from agreements where owner_id = ${owner.id}`);

export const pageOfAgreements = (db, owner, paging) =>
  pageByTime(db, sql`select * from agreements where owner_id = ${owner.id}`, paging);

export const findAgreement = (db, owner, id) =>
  db.row(sql`select * from agreements where ${ownedBy(owner, id)}`);

export const updateAgreement = (db, owner, id, changes) =>
  db.row(
    sql`update agreements set ${assignments(changes)} where ${ownedBy(owner, id)} returning *`,
  );

export const deleteAgreement = (db, owner, id) =>
  db.row(sql`delete from agreements where ${ownedBy(owner, id)} returning id`);
