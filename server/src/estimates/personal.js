import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalEstimates = {
  export: lists(({ id }) => ({
    estimates: sql`
      select id, area_name, lat, lon, type, furnishing, sqft, low, median, high, tailored, demand,
        comparables, created_at
      from estimates where user_id = ${id} order by created_at`,
  })),
};
