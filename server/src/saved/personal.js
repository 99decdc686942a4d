import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalSaved = {
  export: lists(({ id }) => ({
    savedListings: sql`
      select listing_id, saved_at from saved_listings where user_id = ${id} order by saved_at`,
  })),
};
