import * as z from 'zod';
import { id, timestamp } from '../../../rules/fields.js';
import {
  boxAround,
  cellsTouching,
  centreOf,
  KM_PER_DEGREE,
  kmPerDegreeOfLongitude,
} from '../../../rules/geo.js';
import { cursorTime, readCursor, toPage } from '../core/paging.js';
import { allOf, column, join, raw, sql } from '../core/sql.js';
import { shownTo } from './queries.js';

/**
 * Records `r` inside a circle. Over a few km a flat map is true to a few metres. The square around
 * it changes nothing, but an index can test it by itself.
 */
export const withinCircle = ({ lat, lon }, radiusKm) => {
  const { south, west, north, east } = boxAround({ lat, lon }, radiusKm);
  return sql`
    r.lat between ${south} and ${north} and r.lon between ${west} and ${east}
    and ((r.lat - ${lat}) * ${KM_PER_DEGREE}) ^ 2
      + ((r.lon - ${lon}) * ${kmPerDegreeOfLongitude(lat)}) ^ 2 <= ${radiusKm ** 2}`;
};

// A cursor is the last row's sort key and id, and when the first page was read.
const timeCursor = z.tuple([cursorTime, id, cursorTime]);
const priceCursor = z.tuple([z.int32(), id, cursorTime]);

// Fewer matches than this are quicker to sort than to come upon by going through the newest.
const FEW = raw('100');

const replyColumn = ([field, schema]) => {
  const value =
    schema === timestamp
      ? sql`to_char(r.${column(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : sql`r.${column(field)}`;
  return sql`${value} as "${raw(field)}"`;
};

/**
 * Nearby search over a table of published records. It takes the top of each geohash cell that the
 * circle touches from an index, merges them, and reads the table only for the page itself.
 */
export const createSearch = ({ db, clock }, { table: tableName, priceField, publicReply }) => {
  const table = raw(tableName);
  const price = raw(`r.${priceField}`);
  const { owner, ...stored } = publicReply.shape;
  const columns = join(Object.entries(stored).map(replyColumn));

  /** `conditions` filter records `r`. `sort` is `newest`, or the price's name with `_asc` or `_desc`. */
  const plan = (viewer, conditions, query) => {
    const { geohash, radiusKm, sort, cursor, limit } = query;
    const byPrice = sort !== 'newest';
    const key = byPrice ? price : raw('r.created_at');
    const [beyond, direction] = (sort.endsWith('_asc') ? ['>', 'asc'] : ['<', 'desc']).map(raw);
    const after = readCursor(cursor, byPrice ? priceCursor : timeCursor);
    const startedAt = after?.[2] ?? clock.now().toISOString();
    const centre = geohash && centreOf(geohash);
    const cells = centre && cellsTouching(centre, radiusKm);

    const wanted = allOf(shownTo(viewer), ...conditions, centre && withinCircle(centre, radiusKm));
    const pastCursor = (value) =>
      after && sql`(${value}, r.id) ${beyond} (${after[0]}, ${after[1]})`;
    // The limit is part of the text, so that PostgreSQL can keep one plan for the statement.
    const top = sql`order by sort_key ${direction}, id ${direction} limit ${raw(String(limit + 1))}`;

    const ofEachCell = (first, ...more) => {
      const hits = sql`
        select r.id, ${key} as sort_key from ${table} r
        where ${allOf(cells && sql`r.cell = nearby.cell`, wanted, ...more)} ${first}`;
      return cells
        ? sql`select hit.* from unnest(${cells}::text[]) nearby(cell), lateral (${hits}) hit`
        : sql`select hit.* from (${hits}) hit`;
    };

    // A record repriced since the first page keeps its old place, so none repeats or is skipped.
    const keepingOldPrices = () => sql`
      with changed as (
        select distinct on (record_id) record_id, old_price from price_changes
        where changed_at > ${startedAt} order by record_id, changed_at)
      ${ofEachCell(top, pastCursor(key), sql`r.id not in (select record_id from changed)`)}
      union all
      select r.id, old_price from changed join ${table} r on r.id = record_id
      where ${wanted} and ${pastCursor(raw('old_price'))}`;

    // The index by price tells at once whether a range holds few records, and then has them all.
    const fewOrNewest = () => sql`
      with in_range as (${ofEachCell(sql`order by ${price}, r.id`)} limit ${FEW})
      select * from in_range r
      where ${allOf(sql`(select count(*) from in_range) < ${FEW}`, pastCursor(raw('sort_key')))}
      union all
      ${ofEachCell(top, pastCursor(key))} where (select count(*) from in_range) = ${FEW}`;

    const candidates = () => {
      const priceBound = query[`${priceField}Min`] ?? query[`${priceField}Max`];
      if (byPrice && after) return keepingOldPrices();
      if (!byPrice && priceBound != null && !query.q) return fewOrNewest();
      return ofEachCell(top, pastCursor(key));
    };

    // Each record comes as JSON, which Node reads at a fraction of the cost of its many columns.
    const statement = sql`
      select to_json(reply) as record, ${raw(byPrice ? 'page.sort_key' : 'null')} as paged_price
      from (select * from (${candidates()}) candidate ${top}) page
      join ${table} r on r.id = page.id
      join users u on u.id = r.owner_id,
      lateral (select ${columns}, public_person(u) as owner) reply
      order by page.sort_key ${direction}, page.id ${direction}`;
    return { statement, startedAt };
  };

  return {
    plan,
    run: async (viewer, conditions, query) => {
      const { statement, startedAt } = plan(viewer, conditions, query);
      // Words have an index of their own, which knows no order.
      const rows = await (query.q ? db : db.inIndexOrder).rows(statement);
      const page = toPage(rows, query.limit, ({ record, pagedPrice }) => [
        pagedPrice ?? record.createdAt,
        record.id,
        startedAt,
      ]);
      return { ...page, items: page.items.map(({ record }) => record) };
    },
  };
};
