import { UNREVIEWED_LIMIT } from '../../../rules/safety.js';
import { pageByTime } from '../core/paging.js';
import { allOf, sql } from '../core/sql.js';

export const pageOfReports = (db, viewerId, { areaKey, ...paging }) =>
  pageByTime(
    db,
    sql`
      select *, (author_id = ${viewerId}) is true as is_mine
      from safety_reports where area_key = ${areaKey} and is_shown`,
    paging,
  );

// Hidden ones too: a report that was taken down still counts against its author's limits.
const latestWhere = (isTheirs, areaKey) => sql`(
  select created_at from safety_reports where ${isTheirs} and area_key = ${areaKey}
  order by created_at desc limit ${UNREVIEWED_LIMIT.max})`;

export const listLatestByAuthor = (db, { id }, areaKey) =>
  db.rows(latestWhere(sql`author_id = ${id}`, areaKey));

/** What deleted accounts reported before this one was made. Any of them may be the same person. */
export const listLatestByLeavers = (db, { createdAt }, areaKey) =>
  db.rows(sql`
    ${latestWhere(sql`author_id is null and created_at <= ${createdAt}`, areaKey)}
    union all
    ${latestWhere(
      sql`author_id = any(array(select id from users where deleted_at <= ${createdAt}))`,
      areaKey,
    )}`);

export const findAnotherByAuthor = (db, { id, authorId, areaKey }) =>
  db.row(sql`
    select id from (
      select id, is_shown from safety_reports
      where ${authorId ? sql`author_id = ${authorId}` : sql`author_id is null`}
        and area_key = ${areaKey}
      -- Keeps the planner on the author's index, and off the area's, which may be very long.
      offset 0) theirs
    where is_shown and id <> ${id} limit 1`);

/** Shown reports in a range of areas, in index order, going on from the report `after`. */
export const listReportsIn = (db, { first, last, after, limit }) =>
  db.rows(sql`
    select id, area_key, category, severity, time_of_day, created_at, created_at::text as exact_time
    from safety_reports
    where ${allOf(
      sql`is_shown and area_key <= ${last}`,
      after
        ? sql`(area_key, created_at, id) > (${after.areaKey}, ${after.exactTime}, ${after.id})`
        : sql`area_key >= ${first}`,
    )}
    order by area_key, created_at, id
    limit ${limit}`);

/** The next areas that have a shown report, found by one index probe each. */
export const listReportedAreas = (db, after, limit) =>
  db.rows(sql`
    with recursive areas (area_key) as (
      select min(area_key) from safety_reports where is_shown and area_key > ${after}
      union all
      select (select min(area_key) from safety_reports where is_shown and area_key > a.area_key)
      from areas a where a.area_key is not null)
    select area_key from areas where area_key is not null limit ${limit}`);

export const listScores = (db, areaKeys) =>
  db.rows(sql`select * from area_scores where area_key = any(${areaKeys})`);

const asScoreRows = (scores) =>
  sql`jsonb_to_recordset(${JSON.stringify(scores)}) as given (
    "areaKey" text, score integer, penalty double precision, "reportCount" integer,
    "reporterCount" integer, "perCategory" jsonb, "perTimeOfDay" jsonb, "updatedAt" timestamptz)`;

/** Locks the areas' rows and gives them. An area that has none starts as in `blanks`. */
export const lockScores = (db, blanks) =>
  db.rows(sql`
    insert into area_scores as s (area_key, penalty, report_count, per_category, per_time_of_day)
    select "areaKey", penalty, "reportCount", "perCategory", "perTimeOfDay"
    from ${asScoreRows(blanks)}
    on conflict (area_key) do update set score = s.score
    returning *`);

export const saveScores = (db, scores) =>
  db.rows(sql`
    update area_scores s
    set score = given.score, penalty = given.penalty, report_count = "reportCount",
      reporter_count = "reporterCount", per_category = "perCategory",
      per_time_of_day = "perTimeOfDay", updated_at = "updatedAt",
      latest_report_at = (
        select max(created_at) from safety_reports where area_key = s.area_key and is_shown)
    from ${asScoreRows(scores)}
    where s.area_key = "areaKey" and s.area_key = any(${scores.map(({ areaKey }) => areaKey)})`);

/** Reports by deleted accounts count as one person's, so the figure is never too high. */
export const countReporters = (db, { first, last }) =>
  db.rows(sql`
    select area_key, count(*) as reporter_count from (
      select distinct area_key, author_id from safety_reports
      where is_shown and area_key between ${first} and ${last}) reporters
    group by area_key`);
