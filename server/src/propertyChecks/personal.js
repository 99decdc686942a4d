import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalPropertyChecks = {
  export: lists(({ id }) => ({
    propertyChecks: sql`
      select id, listing_id, address, document_paths, status, reviewer_note, submitted_at,
        reviewed_at
      from property_checks where owner_id = ${id} order by submitted_at`,
  })),

  records: ({ id }) => sql`select id from property_checks where owner_id = ${id}`,
};
