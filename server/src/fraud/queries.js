import { pageByTime } from '../core/paging.js';
import { assignments, sql, values } from '../core/sql.js';

// `offset 0` keeps this as three index reads for each identifier, whatever the planner guesses.
const reportsNaming = (identifiers) => sql`
  unnest(${identifiers}::text[]) as asked (identifier)
  cross join lateral (
    select * from fraud_reports
    where phone = identifier or upi_phone = identifier or upi_id = identifier
    offset 0
  ) r`;

const WITH_REPORTER = sql`
  r.*, (select public_person(u) from users u where u.id = r.reporter_id) as reporter`;

export const insertReport = (db, report) =>
  db.row(sql`insert into fraud_reports ${values(report)} returning *`);

export const updateReport = (db, id, changes) =>
  db.rows(sql`update fraud_reports set ${assignments(changes)} where id = ${id}`);

export const findReport = (db, id) =>
  db.row(sql`select ${WITH_REPORTER} from fraud_reports r where id = ${id}`);

export const pageOfReportsBy = (db, userId, paging) =>
  pageByTime(db, sql`select * from fraud_reports where reporter_id = ${userId}`, paging);

export const countReportsBy = (db, userId) =>
  db.row(sql`
    select count(*) filter (where status = 'pending') as pending,
      count(*) filter (where status = 'confirmed') as confirmed,
      count(*) filter (where status = 'dismissed') as dismissed
    from fraud_reports where reporter_id = ${userId}`);

/** The newest reports in any state that name one of `identifiers`. */
export const listRelatedReports = (db, identifiers, { exceptIds, limit }) =>
  db.rows(sql`
    select distinct on (r.created_at, r.id) ${WITH_REPORTER} from ${reportsNaming(identifiers)}
    where r.id <> all (${exceptIds})
    order by r.created_at desc, r.id limit ${limit}`);

/** Newest first, each with the `identifier` that found it. */
export const listConfirmedReports = (db, identifiers) =>
  db.rows(sql`
    select identifier, id, reporter_id, phone, upi_id, name, public_summary, decided_at,
      (
        select bool_or(d.status = 'pending')
        from fraud_disputed_reports join fraud_disputes d on d.id = dispute_id
        where report_id = r.id
      ) as disputed
    from ${reportsNaming(identifiers)}
    where status = 'confirmed'
    order by decided_at desc, id`);

export const listConfirmedIdentifiers = (db, identifiers) =>
  db.rows(sql`
    select distinct identifier from ${reportsNaming(identifiers)} where status = 'confirmed'`);

export const insertNameKeys = (db, { keys, identifier, reportId }) =>
  db.rows(sql`
    insert into fraud_names (key, identifier, report_id)
    select unnest(${keys}::text[]), ${identifier}, ${reportId}`);

export const deleteNameKeys = (db, reportId) =>
  db.rows(sql`delete from fraud_names where report_id = ${reportId}`);

export const listNamesInRanges = (db, ranges, limit) =>
  db.rows(sql`
    select identifier, report_id
    from unnest(
      ${ranges.map(([low]) => low)}::text[], ${ranges.map(([, high]) => high)}::text[]
    ) as asked (low, high)
    cross join lateral (
      select identifier, report_id from fraud_names where key between low and high
      order by key, identifier limit ${limit}
    ) named
    limit ${limit}`);

export const insertDispute = async (db, { reportIds, ...fields }) => {
  const dispute = await db.row(sql`insert into fraud_disputes ${values(fields)} returning *`);
  await db.rows(sql`
    insert into fraud_disputed_reports (dispute_id, report_id)
    select ${dispute.id}, unnest(${reportIds}::uuid[])`);
  return dispute;
};

export const updateDispute = (db, id, changes) =>
  db.rows(sql`update fraud_disputes set ${assignments(changes)} where id = ${id}`);

export const findDispute = (db, id) =>
  db.row(sql`
    select d.*, public_person(u) as disputer
    from fraud_disputes d join users u on u.id = d.disputer_id where d.id = ${id}`);

export const findPendingDispute = (db, { disputerId, reportIds }) =>
  db.row(sql`
    select id from fraud_disputes join fraud_disputed_reports on dispute_id = id
    where disputer_id = ${disputerId} and status = 'pending' and report_id = any (${reportIds})`);

export const listDisputedReports = (db, disputeId) =>
  db.rows(sql`
    select ${WITH_REPORTER} from fraud_reports r join fraud_disputed_reports on report_id = r.id
    where dispute_id = ${disputeId} order by r.created_at desc`);

/** The pending disputes of these reports that have no confirmed report left to contest. */
export const listMootDisputes = (db, reportIds) =>
  db.rows(sql`
    select distinct d.id, d.disputer_id
    from fraud_disputed_reports join fraud_disputes d on d.id = dispute_id
    where report_id = any (${reportIds}) and d.status = 'pending' and not exists (
      select from fraud_disputed_reports join fraud_reports r on r.id = report_id
      where dispute_id = d.id and r.status = 'confirmed'
    )`);

export const pageOfDisputesBy = (db, userId, paging) =>
  pageByTime(db, sql`select * from fraud_disputes where disputer_id = ${userId}`, paging);
