import { statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalAds = {
  // An ad's picture is the operator's, and outlasts the moderator who uploaded it.
  hide: statements(({ id }) => [
    sql`
      update media set owner_id = null
      where owner_id = ${id} and '/media/' || id in (select image_url from ads)`,
  ]),
};
