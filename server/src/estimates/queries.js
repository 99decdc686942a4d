import { COMPARABLE_DAYS, DEMAND_DAYS } from '../../../rules/estimates.js';
import { DAY, shifted } from '../../../rules/time.js';
import { pageByTime } from '../core/paging.js';
import { sql, values } from '../core/sql.js';

// A market is `{points, type, now}`. The arrays are inside subqueries to hide their length from
// PostgreSQL, which then keeps one plan instead of making one for each call.
const eachOf = (points) => sql`
  unnest(
    (select ${points.map(({ lat }) => lat)}::float8[]),
    (select ${points.map(({ lon }) => lon)}::float8[])
  ) with ordinality point(lat, lon, rank)`;

const listedSince = (now) => shifted(now, -COMPARABLE_DAYS * DAY);

const comparablesIn = ({ points, type, now }) => sql`
  ${eachOf(points)}, lateral (
    select rent, sqft, furnishing from listings
    where is_shown and kind = 'rental' and (lat, lon, type) = (point.lat, point.lon, ${type})
      and created_at >= ${listedSince(now)}
    order by created_at desc) comparable`;

const quartilesIn = (market) => sql`
  select count(*) as comparables,
    percentile_cont(array[0.25, 0.5, 0.75]) within group (order by rent) as quartiles
  from ${comparablesIn(market)}`;

const inquiriesIn = ({ points, type, now }) => sql`
  select sum((
    select count(*) from inquiries
    where is_live_rental and (lat, lon, type) = (point.lat, point.lon, ${type})
      and asked_at >= ${shifted(now, -DEMAND_DAYS * DAY)} and listed_at >= ${listedSince(now)}
  ))::integer as inquiries
  from ${eachOf(points)}`;

const nearestIn = (market, limit) => sql`
  select coalesce(json_agg(json_build_array(rank - 1, rent, sqft, furnishing)), '[]') as nearest
  from (select * from ${comparablesIn(market)} order by rank limit (select ${limit}::integer)) found`;

export const findQuartiles = (db, market) => db.row(quartilesIn(market));

/** The first `limit` comparables, point by point: each `[point's index, rent, sqft, furnishing]`. */
export const findNearest = async (db, market, limit) =>
  (await db.row(nearestIn(market, limit))).nearest;

/** `{comparables, quartiles, inquiries, nearest}`, all as of one moment. */
export const survey = (db, market, limit) =>
  db.row(sql`
    select * from (${quartilesIn(market)}) rents, (${inquiriesIn(market)}) demand,
      (${nearestIn(market, limit)}) neighbours`);

export const insertEstimate = (db, estimate) =>
  db.row(sql`insert into estimates ${values(estimate)} returning *`);

export const pageOfOwn = (db, userId, paging) =>
  pageByTime(db, sql`select * from estimates where user_id = ${userId}`, paging);
