import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

// Reports stay, tied to nobody, but for those that could never be shown again.
const isLostWith = (id) =>
  sql`author_id = ${id} and (removal_reason is not null or author_suspended)`;

export const personalSafety = {
  export: lists(({ id }) => ({
    safetyReports: sql`
      select id, area_key, category, severity, time_of_day, text, photo, status, removal_reason,
        created_at
      from safety_reports where author_id = ${id} order by created_at`,
  })),

  hide: statements(({ id }) => [
    sql`
      with bare as (update safety_reports set photo = null where author_id = ${id} returning id)
      delete from media_uses where record_id in (select id from bare)`,
  ]),

  records: ({ id }) => sql`select id from safety_reports where ${isLostWith(id)}`,

  erase: statements(({ id }) => [sql`delete from safety_reports where ${isLostWith(id)}`]),
};
