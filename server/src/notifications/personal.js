import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalNotifications = {
  export: lists(({ id }) => ({
    notifications: sql`
      select title, body, read_at, created_at from notifications
      where user_id = ${id} order by created_at`,
  })),

  // This also stops the pushes that are still queued.
  hide: statements(({ id }) => [
    sql`delete from notifications where user_id = ${id} or about_user_id = ${id}`,
  ]),

  // A link ends in the id of its record.
  erase: statements(({ recordIds }) => [
    sql`
      delete from notifications
      where about_user_id is null and right(link, 36) = any(${recordIds})`,
  ]),
};
