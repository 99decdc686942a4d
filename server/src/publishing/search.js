import * as z from 'zod';
import { id } from '../../../rules/fields.js';
import {
  cellsTouching,
  centreOf,
  KM_PER_DEGREE,
  kmPerDegreeOfLongitude,
} from '../../../rules/geo.js';
import { cursorTime, readCursor, toPage } from '../core/paging.js';
import { allOf, column, empty, join, raw, sql } from '../core/sql.js';
import { shownTo } from './queries.js';

/** Records `r` inside a circle. Over a few km a flat map is true to a few metres. */
export const withinCircle = ({ lat, lon }, radiusKm) => sql`
  ((r.lat - ${lat}) * ${KM_PER_DEGREE}) ^ 2
    + ((r.lon - ${lon}) * ${kmPerDegreeOfLongitude(lat)}) ^ 2 <= ${radiusKm ** 2}`;

// A cursor is the last row's sort key and id, and when the first page was read.
const timeCursor = z.tuple([cursorTime, id, cursorTime]);
const priceCursor = z.tuple([z.int32(), id, cursorTime]);

/**
 * Nearby search over a table of published records. It takes the top of each geohash cell that the
 * circle touches from an index, merges them, and reads the table only for the page itself.
 */
export const createSearch = ({ db, clock }, { table: tableName, priceField, publicReply }) => {
  const table = raw(tableName);
  const { owner, ...stored } = publicReply.shape;
  const columns = join(Object.keys(stored).map((field) => sql`r.${column(field)}`));

  /** `conditions` filter records `r`. `sort` is `newest`, or the price's name with `_asc` or `_desc`. */
  const plan = (viewer, conditions, { geohash, radiusKm, sort, cursor, limit }) => {
    const byPrice = sort !== 'newest';
    const key = raw(byPrice ? `r.${priceField}` : 'r.created_at');
    const [beyond, direction] = (sort.endsWith('_asc') ? ['>', 'asc'] : ['<', 'desc']).map(raw);
    const after = readCursor(cursor, byPrice ? priceCursor : timeCursor);
    const startedAt = after?.[2] ?? clock.now().toISOString();
    const centre = geohash && centreOf(geohash);

    const wanted = allOf(shownTo(viewer), ...conditions, centre && withinCircle(centre, radiusKm));
    const pastCursor = (value) => sql`(${value}, r.id) ${beyond} (${after[0]}, ${after[1]})`;
    // The limit is part of the text, so that PostgreSQL can keep one plan for the statement.
    const top = sql`order by sort_key ${direction}, id ${direction} limit ${raw(String(limit + 1))}`;

    // A record repriced since the first page keeps its old place, so none repeats or is skipped.
    const keepsOldPrices = byPrice && after;
    const repriced = sql`
      select distinct on (record_id) record_id, old_price from price_changes
      where changed_at > ${startedAt} order by record_id, changed_at`;

    const topWhere = (condition) => sql`
      select r.id, ${key} as sort_key from ${table} r
      where ${allOf(
        condition,
        wanted,
        after && pastCursor(key),
        keepsOldPrices && sql`r.id <> all(array(select record_id from (${repriced}) changed))`,
      )}
      ${top}`;

    const candidates = centre
      ? sql`
        select hit.* from unnest(${cellsTouching(centre, radiusKm)}::text[]) nearby(cell),
        lateral (${topWhere(sql`r.cell = nearby.cell`)}) hit`
      : topWhere();
    const atOldPrices = keepsOldPrices
      ? sql`
        union all
        select r.id, old_price from (${repriced}) changed join ${table} r on r.id = record_id
        where ${wanted} and ${pastCursor(raw('old_price'))}`
      : empty;

    const statement = sql`
      select ${columns}, public_person(u) as owner, page.sort_key
      from (select * from ((${candidates}) ${atOldPrices}) candidate ${top}) page
      join ${table} r on r.id = page.id
      join users u on u.id = r.owner_id
      order by page.sort_key ${direction}, page.id ${direction}`;
    return { statement, startedAt };
  };

  return {
    plan,
    run: async (viewer, conditions, query) => {
      const { statement, startedAt } = plan(viewer, conditions, query);
      const rows = await db.rows(statement);
      return toPage(rows, query.limit, (row) => [row.sortKey, row.id, startedAt]);
    },
  };
};
