import { sql, values } from '../core/sql.js';

export const listFingerprinted = (db, mediaIds) =>
  db.rows(sql`
    select id as media_id, created_at as uploaded_at, fingerprint
    from unnest(${mediaIds}::uuid[]) with ordinality wanted (id, place) join media using (id)
    where fingerprint is not null order by place`);

// The limit bounds the work even if many different pictures come to share a key.
export const listFiledUnder = (db, keys) =>
  db.rows(sql`
    select * from first_photos
    where id = any(array(
      select photo_id from first_photo_keys where key = any((select ${keys}::integer[])::integer[])
      limit 1000))
    order by id`);

export const insertFirstPhoto = (db, photo, keys) =>
  db.rows(sql`
    with photo as (insert into first_photos ${values(photo)} returning id)
    insert into first_photo_keys (photo_id, key) select id, unnest(${keys}::integer[]) from photo`);

export const findFirstPhoto = (db, id) =>
  db.row(sql`
    select p.noun, p.record_id, p.media_id, p.uploaded_at, u.name as owner_name
    from first_photos p join users u on u.id = p.owner_id where p.id = ${id}`);
