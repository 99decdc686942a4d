import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalKyc = {
  export: lists(({ id }) => ({
    kycSubmissions: sql`
      select id, name, id_image_path, selfie_path, property_doc_paths, status, reviewer_note,
        submitted_at, reviewed_at
      from kyc_submissions where user_id = ${id} order by submitted_at`,
  })),

  records: ({ id }) => sql`select id from kyc_submissions where user_id = ${id}`,
};
