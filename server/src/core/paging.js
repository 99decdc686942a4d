import * as z from 'zod';
import { id, instant } from '../../../rules/fields.js';
import { invalid } from './errors.js';
import { raw, sql } from './sql.js';

export const cursorTime = instant;

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** The values that `toPage` put in a cursor, checked against `shape`. Null for a first page. */
export const readCursor = (cursor, shape) => {
  if (!cursor) return null;
  const { data } = shape.safeParse(parseJson(Buffer.from(cursor, 'base64url').toString()));
  if (!data) throw invalid({ cursor: 'This cursor is not valid. Start from the first page.' });
  return data;
};

export const toCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** A page from up to `limit + 1` rows. `positionOf(row)` gives the values for the next cursor. */
export const toPage = (rows, limit, positionOf) => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? toCursor(positionOf(rows[limit - 1])) : null,
});

export const timeAndId = z.tuple([cursorTime, id]);

/**
 * One page of `select`, newest first, by keyset. `select` is a plain query with no order or limit
 * that gives an `id` and the time column `by`. PostgreSQL folds it in, so its indexes serve.
 */
export const pageByTime = async (
  db,
  select,
  { cursor, limit },
  { by = 'created_at', oldestFirst = false } = {},
) => {
  const after = readCursor(cursor, timeAndId);
  const [beyond, direction] = oldestFirst ? [raw('>'), raw('asc')] : [raw('<'), raw('desc')];
  const rows = await db.rows(sql`
    select *, ${raw(by)} as page_time from (${select}) listed
    where ${after ? sql`(${raw(by)}, id) ${beyond} (${after[0]}, ${after[1]})` : sql`true`}
    order by ${raw(by)} ${direction}, id ${direction}
    limit ${limit + 1}`);
  return toPage(rows, limit, (row) => [row.pageTime, row.id]);
};

/** A list that is always short enough to give whole. */
export const wholePage = (items) => ({ items, nextCursor: null });
