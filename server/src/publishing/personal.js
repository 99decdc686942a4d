import { statements } from '../core/personal.js';
import { raw, sql } from '../core/sql.js';

export const personalPublished = (kind, queries) => {
  const table = raw(kind.table);
  const records = ({ id }) =>
    sql`select id from ${table} where owner_id = ${id} order by created_at`;

  return {
    export: async (tx, person) => {
      const own = [];
      for (const { id } of await tx.rows(records(person))) {
        const { owner, ...record } = kind.ownReply.parse(await queries.find(tx, id));
        own.push(record);
      }
      return { [kind.table]: own };
    },

    hide: statements(({ id, deletedAt }) => [
      sql`
        update ${table} set status = 'removed', deleted_at = ${deletedAt}
        where owner_id = ${id} and deleted_at is null`,
    ]),

    records,

    erase: statements((person) => [
      sql`delete from price_changes where record_id in (${records(person)})`,
    ]),
  };
};
