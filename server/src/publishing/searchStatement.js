import { timestamp } from '../../../rules/fields.js';
import { allOf, column, join, raw, sql } from '../core/sql.js';
import { within } from './circle.js';
import { shownTo } from './queries.js';

// Fewer matches than this are quicker to sort than to come upon by going through the newest.
const FEW = { nearby: 40, anywhere: 200 };

// How a later key compares with an earlier, the direction, and a key that none comes after.
const ORDERS = {
  newest: ['<', 'desc', `'-infinity'`],
  asc: ['>', 'asc', String(2 ** 31 - 1)],
  desc: ['<', 'desc', '0'],
};

const inline = (number) => raw(String(number));

const replyColumn = ([field, schema]) => {
  const value =
    schema === timestamp
      ? sql`to_char(r.${column(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : sql`r.${column(field)}`;
  return sql`${value} as "${raw(field)}"`;
};

/**
 * The statement for one `shape` of search. It takes the top of each geohash cell that the circle
 * touches from an index, merges them, and reads the table only for the page itself. Its one row has
 * the page's records as JSON, with the fields of the kind's `publicReply` and no others.
 */
export const searchStatement = (kind, given, shape, filter) => {
  const { sort, most, hasPriceRange, isWide, byWords } = shape;
  const { viewerId, limit, cells, afterKey, afterId, pricedAt } = given;
  const { owner, ...stored } = kind.publicReply.shape;
  const table = raw(kind.table);
  const price = raw(`r.${kind.priceField}`);
  const key = sort === 'newest' ? raw('r.created_at') : price;
  const [beyond, direction, furthest] = ORDERS[sort.split('_').at(-1)].map(raw);

  const wanted = allOf(shownTo({ id: viewerId }), filter, given.lat && within(given));
  const pastCursor = (value) =>
    afterId && sql`(${value}, r.id) ${beyond} (${afterKey}, ${afterId})`;
  const first = (count) =>
    sql`order by sort_key ${direction}, id ${direction} limit ${inline(count)}`;

  const ofEachCell = (ending, ...more) => {
    const hits = sql`
      select r.id, ${key} as sort_key from ${table} r
      where ${allOf(cells && sql`r.cell = nearby.cell`, wanted, ...more)} ${ending}`;
    return cells
      ? sql`select hit.* from unnest(${cells}::text[]) nearby(cell), lateral (${hits}) hit`
      : sql`select hit.* from (${hits}) hit`;
  };

  // The nearest cells give a sample that would fill the page, so nothing beyond its end is read.
  const [fromEach, inAll] = isWide ? [4, most + 11] : [most, most];
  const beforeCutOff = (...more) => sql`
    not ${key} ${beyond} coalesce((
      select sort_key from (${ofEachCell(first(fromEach), ...more)} limit ${inline(inAll)}) sample
      ${first(1)} offset ${inline(most - 1)}), ${furthest})`;

  const topOfEachCell = (unchanged) => {
    const more = [pastCursor(key), unchanged];
    return ofEachCell(first(most), ...more, cells && beforeCutOff(...more));
  };

  // A record repriced since the first page keeps its old place, so none repeats or is skipped.
  const keepingOldPrices = () => sql`
    with changed as (
      select distinct on (record_id) record_id, old_price from price_changes
      where ${allOf(sql`changed_at > ${pricedAt}`, cells && sql`cell = any(${cells})`)}
      order by record_id, changed_at)
    ${topOfEachCell(sql`r.id not in (select record_id from changed)`)}
    union all
    select r.id, old_price from changed join ${table} r on r.id = record_id
    where ${allOf(wanted, pastCursor(raw('old_price')))}`;

  // The index by price tells at once whether a range holds few records, and then has them all.
  const few = inline(cells ? FEW.nearby : FEW.anywhere);
  const fewOrNewest = () => sql`
    with in_range as (${ofEachCell(sql`order by ${price}, r.id`)} limit ${few})
    select * from in_range r
    where ${allOf(sql`(select count(*) from in_range) < ${few}`, pastCursor(raw('sort_key')))}
    union all
    ${topOfEachCell()} where (select count(*) from in_range) = ${few}`;

  const candidates = () => {
    if (pricedAt) return keepingOldPrices();
    return sort === 'newest' && hasPriceRange && !byWords ? fewOrNewest() : topOfEachCell();
  };

  const record = sql`
    select row_to_json(reply)::text from (
      select ${join(Object.entries(stored).map(replyColumn))}, public_person(u) as owner
      from ${table} r join users u on u.id = r.owner_id where r.id = page.id) reply`;

  return sql`
    select coalesce(string_agg((${record}), ',') filter (where place <= ${limit}), '') as records,
      min(sort_key) filter (where place = ${limit}) as last_key,
      min(id::text) filter (where place = ${limit}) as last_id,
      count(*) > ${limit} as has_more
    from (
      select *, row_number() over () as place
      from (select * from (${candidates()}) candidate ${first(most)}) merged) page`;
};
