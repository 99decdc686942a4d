import { sql, values } from '../core/sql.js';

export const insertMedia = (db, media) => db.rows(sql`insert into media ${values(media)}`);

// The lock keeps the sweep from erasing a picture while it is being attached.
export const lockOwnUploads = (db, { ids, ownerId, purpose }) =>
  db.rows(sql`
    select id from media
    where id = any(${ids}) and owner_id = ${ownerId} and purpose = ${purpose}
    for key share`);

export const insertUses = (db, { recordId, ids, audience, viewerIds }) =>
  db.rows(sql`
    insert into media_uses (record_id, media_id, audience, viewer_ids)
    select ${recordId}, unnest(${ids}::uuid[]), ${audience}, ${viewerIds}`);

export const deleteUses = (db, recordId) =>
  db.rows(sql`delete from media_uses where record_id = ${recordId}`);

export const setAudience = (db, recordId, audience) =>
  db.rows(sql`update media_uses set audience = ${audience} where record_id = ${recordId}`);

export const findWithAudience = (db, id, viewerId) =>
  db.row(sql`
    select m.id, m.owner_id, m.purpose,
      bool_or(u.audience = 'public') as is_public,
      bool_or(u.audience = 'staff') as is_for_staff,
      bool_or(${viewerId} = any(u.viewer_ids)) as is_for_viewer
    from media m left join media_uses u on u.media_id = m.id
    where m.id = ${id}
    group by m.id`);

export const deleteUnused = (db, uploadedBefore, limit) =>
  db.rows(sql`
    delete from media where id in (
      select id from media m
      where (created_at < ${uploadedBefore} or owner_id is null)
        and not exists (select from media_uses where media_id = m.id)
      limit ${limit}
      for update skip locked)
    returning id, purpose`);
