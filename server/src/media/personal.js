import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

const isUploadOf = (id) => sql`media_id in (select id from media where owner_id = ${id})`;

export const personalMedia = {
  export: lists(({ id }) => ({
    uploads: sql`
      select '/media/' || id as url, purpose, created_at from media
      where owner_id = ${id} order by created_at`,
  })),

  hide: statements(({ id }) => [
    sql`
      update media_uses
      set viewer_ids = '{}', audience = case audience when 'public' then 'staff' else audience end
      where ${isUploadOf(id)}`,
  ]),

  // The sweep erases the files of pictures that have neither an owner nor a use.
  erase: statements(({ id, recordIds }) => [
    sql`delete from media_uses where ${isUploadOf(id)}`,
    sql`delete from media_uses where record_id = any(${recordIds})`,
    sql`
      update media_uses set viewer_ids = array_remove(viewer_ids, ${id})
      where viewer_ids <> '{}' and viewer_ids @> ${[id]}`,
  ]),
};
