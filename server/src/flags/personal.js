import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

const REPORTER_LEFT = 'Reported by someone who has since deleted their account.';

export const personalFlags = {
  export: lists(({ id }) => ({
    flags: sql`
      select target_type, target_id, reason, created_at from flags
      where reporter_id = ${id} order by created_at`,
  })),

  erase: statements(({ id }) => [
    sql`
      update moderation_cases
      set reasons = array_append(array_remove(reasons, ${REPORTER_LEFT}), ${REPORTER_LEFT})
      where status = 'open' and id in (select case_id from flags where reporter_id = ${id})`,
    // After its first line, a flag is the reporter's own words, which may name the person.
    sql`
      update flags set reason = split_part(reason, E'\\n', 1)
      where case_id in (select id from moderation_cases where subject_id = ${id})`,
  ]),
};
