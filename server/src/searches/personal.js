import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalSearches = {
  export: lists(({ id }) => ({
    savedSearches: sql`
      select id, filters, area_name, created_at from saved_searches
      where user_id = ${id} order by created_at`,
  })),

  hide: statements(({ id }) => [sql`delete from saved_searches where user_id = ${id}`]),
};
