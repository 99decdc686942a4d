import * as z from 'zod';
import { id } from '../../../rules/fields.js';
import { cellsTouching, centreOf } from '../../../rules/geo.js';
import { MAX_PAGE_SIZE, PAGE_SIZE } from '../../../rules/paging.js';
import { cursorTime, readCursor, toCursor } from '../core/paging.js';
import { allOf, composedOnce } from '../core/sql.js';
import { circleAround } from './circle.js';
import { searchStatement } from './searchStatement.js';

// A cursor is the last row's sort key and id, and when the first page was read.
const timeCursor = z.compile(z.tuple([cursorTime, id, cursorTime]));
const priceCursor = z.compile(z.tuple([z.int32(), id, cursorTime]));

// Up to this many cells, reading a whole page from each costs less than finding where to stop.
const FEW_CELLS = 9;

const areaOf = ({ geohash, radiusKm, byWords }) => {
  const centre = centreOf(geohash);
  const area = circleAround(centre, radiusKm);
  if (!byWords) area.cells = cellsTouching(centre, radiusKm);
  return area;
};

/** Nearby search over a table of published records. */
export const createSearch = ({ db, clock }, kind) => {
  const statementFor = composedOnce((...parts) => searchStatement(kind, ...parts));
  const [lowest, highest] = [`${kind.priceField}Min`, `${kind.priceField}Max`];

  /**
   * `conditions` filter records `r`. `sort` is `newest`, or the price's name with `_asc` or `_desc`.
   * `byWords` says that a condition finds the records in an index of words, which knows no order.
   */
  const plan = (viewer, conditions, query) => {
    const { sort, cursor, limit, byWords } = query;
    const byPrice = sort !== 'newest';
    const [afterKey, afterId, startedAt = clock.now()] =
      readCursor(cursor, byPrice ? priceCursor : timeCursor) ?? [];

    const given = Object.assign(
      query.geohash ? areaOf(query) : {},
      { viewerId: viewer.id, limit },
      afterId && { afterKey, afterId },
      afterId && byPrice && { pricedAt: startedAt },
    );
    const shape = {
      sort,
      // Part of the text, so that PostgreSQL can keep one plan for the statement.
      most: (limit > PAGE_SIZE ? MAX_PAGE_SIZE : PAGE_SIZE) + 1,
      hasPriceRange: (query[lowest] ?? query[highest]) != null,
      isWide: given.cells?.length > FEW_CELLS,
      byWords,
    };
    return { statement: statementFor(given, shape, allOf(...conditions)), startedAt };
  };

  return {
    plan,

    /** A page, as the JSON text that is sent. Reading it only to write it again would cost most. */
    run: async (viewer, conditions, query) => {
      const { statement, startedAt } = plan(viewer, conditions, query);
      const page = await (query.byWords ? db : db.inIndexOrder).row(statement);
      const nextCursor = page.hasMore ? toCursor([page.lastKey, page.lastId, startedAt]) : null;
      return `{"items":[${page.records}],"nextCursor":${JSON.stringify(nextCursor)}}`;
    },
  };
};
