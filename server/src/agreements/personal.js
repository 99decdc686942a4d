import { lists } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalAgreements = {
  export: lists(({ id }) => ({
    agreements: sql`
      select id, fields, body, created_at, updated_at from agreements
      where owner_id = ${id} order by created_at`,
  })),
};
