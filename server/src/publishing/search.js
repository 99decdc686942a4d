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

const areaOf = ({ geohash, radiusKm }) => {
  const centre = centreOf(geohash);
  return Object.assign(circleAround(centre, radiusKm), { cells: cellsTouching(centre, radiusKm) });
};

/** Nearby search over a table of published records. */
export const createSearch = ({ db, clock }, kind) => {
  const statementFor = composedOnce((...parts) => searchStatement(kind, ...parts));
  const [lowest, highest] = [`${kind.priceField}Min`, `${kind.priceField}Max`];

  /** `conditions` filter records `r`. `sort` is `newest`, or the price's name with `_asc` or `_desc`. */
  const plan = (viewer, conditions, query) => {
    const { sort, cursor, limit } = query;
    const byPrice = sort !== 'newest';
    const [afterKey, afterId, startedAt = clock.now()] =
      readCursor(cursor, byPrice ? priceCursor : timeCursor) ?? [];

    const shape = {
      sort,
      // Part of the text, so that PostgreSQL can keep one plan for the statement.
      most: (limit > PAGE_SIZE ? MAX_PAGE_SIZE : PAGE_SIZE) + 1,
      hasPriceRange: (query[lowest] ?? query[highest]) != null && !query.q,
    };
    const given = Object.assign(
      query.geohash ? areaOf(query) : {},
      { viewerId: viewer.id, limit },
      afterId && { afterKey, afterId },
      afterId && byPrice && { pricedAt: startedAt },
    );
    return { statement: statementFor(shape, allOf(...conditions), given), startedAt };
  };

  return {
    plan,

    /** A page, as the JSON text that is sent. Reading it only to write it again would cost most. */
    run: async (viewer, conditions, query) => {
      const { statement, startedAt } = plan(viewer, conditions, query);
      // Words have an index of their own, which knows no order.
      const page = await (query.q ? db : db.inIndexOrder).row(statement);
      const nextCursor = page.hasMore ? toCursor([page.lastKey, page.lastId, startedAt]) : null;
      return `{"items":[${page.records}],"nextCursor":${JSON.stringify(nextCursor)}}`;
    },
  };
};
