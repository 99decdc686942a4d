import { COMPARABLE_DAYS, DEMAND_DAYS } from '../../../rules/estimates.js';
import { DAY, shifted } from '../../../rules/time.js';
import { pageByTime } from '../core/paging.js';
import { composedOnce, sql, values } from '../core/sql.js';

// A market is `{points, type, now}`. The statements below are given it in this form.
const valuesOf = ({ points, type, now }) => ({
  lats: `{${points.map(({ lat }) => lat)}}`,
  lons: `{${points.map(({ lon }) => lon)}}`,
  type,
  listedSince: shifted(now, -COMPARABLE_DAYS * DAY),
});

// The arrays are inside subqueries to hide their length from PostgreSQL, which then keeps one plan
// instead of making one for each call.
const eachOf = ({ lats, lons }) => sql`
  unnest((select ${lats}::float8[]), (select ${lons}::float8[]))
    with ordinality point(lat, lon, rank)`;

const comparablesIn = (market) => sql`
  ${eachOf(market)}, lateral (
    select rent, sqft, furnishing from listings
    where is_shown and kind = 'rental' and (lat, lon, type) = (point.lat, point.lon, ${market.type})
      and created_at >= ${market.listedSince}
    order by created_at desc) comparable`;

const quartilesIn = (market) => sql`
  select count(*) as comparables,
    percentile_cont(array[0.25, 0.5, 0.75]) within group (order by rent) as quartiles
  from ${comparablesIn(market)}`;

const inquiriesIn = (market) => sql`
  select sum((
    select count(*) from inquiries
    where is_live_rental and (lat, lon, type) = (point.lat, point.lon, ${market.type})
      and asked_at >= ${market.askedSince} and listed_at >= ${market.listedSince}
  ))::integer as inquiries
  from ${eachOf(market)}`;

const nearestIn = (market, limit) => sql`
  select coalesce(json_agg(json_build_array(rank - 1, rent, sqft, furnishing)), '[]') as nearest
  from (select * from ${comparablesIn(market)} order by rank limit (select ${limit}::integer)) found`;

export const findQuartiles = (db, market) => db.row(quartilesIn(valuesOf(market)));

/** The first `limit` comparables, point by point: each `[point's index, rent, sqft, furnishing]`. */
export const findNearest = async (db, market, limit) =>
  (await db.row(nearestIn(valuesOf(market), limit))).nearest;

const surveyOf = composedOnce(
  (given) => sql`
    select * from (${quartilesIn(given)}) rents, (${inquiriesIn(given)}) demand,
      (${nearestIn(given, given.limit)}) neighbours`,
);

/** `{comparables, quartiles, inquiries, nearest}`, all as of one moment. */
export const survey = (db, market, limit) => {
  const askedSince = shifted(market.now, -DEMAND_DAYS * DAY);
  return db.row(surveyOf({ limit, askedSince, ...valuesOf(market) }));
};

export const insertEstimate = (db, estimate) =>
  db.row(sql`insert into estimates ${values(estimate)} returning *`);

export const pageOfOwn = (db, userId, paging) =>
  pageByTime(db, sql`select * from estimates where user_id = ${userId}`, paging);
