import { pageByTime } from '../core/paging.js';
import { allOf, assignments, sql, values } from '../core/sql.js';

const CURRENT_ADDRESS = sql`(
  select p.address from tenancies t join properties p on p.id = t.property_id
  where (t.property_id, t.tenant_id) = (r.property_id, r.tenant_id))`;

// Who may read a request, and as what: its tenant and its admin. The list and the detail share it.
// The address follows the property's while the tenancy lasts, and is then the one it was filed at.
// Subqueries, not joins: PostgreSQL then merges the two sides' indexes and stops at a page.
const requestsOf = (viewerId, { id, role, propertyId, stage }) => sql`
  select r.*, coalesce(${CURRENT_ADDRESS}, r.filed_address) as address,
    ${CURRENT_ADDRESS} is null as tenancy_ended,
    (select public_person(u) from users u where u.id = r.tenant_id and first_name is not null) as tenant,
    (select public_person(u) from users u where u.id = r.admin_id and first_name is not null) as admin
  from (
    select *, tenant_id as viewer_id, text 'tenant' as role from maintenance_requests
    union all
    select *, admin_id, text 'admin' from maintenance_requests
  ) r
  where ${allOf(
    sql`r.viewer_id = ${viewerId}`,
    id && sql`r.id = ${id}`,
    role && sql`r.role = ${role}`,
    propertyId && sql`r.property_id = ${propertyId}`,
    stage && sql`r.stage = ${stage}`,
  )}`;

export const findRequest = (db, viewerId, id) => db.row(requestsOf(viewerId, { id }));

export const pageOfRequests = (db, viewerId, query) =>
  pageByTime(db, requestsOf(viewerId, query), query);

export const insertRequest = (db, request) =>
  db.row(sql`insert into maintenance_requests ${values(request)} returning id`);

export const lockRequest = (db, id) =>
  db.rows(sql`select from maintenance_requests where id = ${id} for no key update`);

export const updateRequest = (db, id, changes) =>
  db.rows(sql`update maintenance_requests set ${assignments(changes)} where id = ${id}`);

export const insertStep = (db, step) => db.rows(sql`insert into maintenance_steps ${values(step)}`);

export const listSteps = (db, requestId) =>
  db.rows(sql`select * from maintenance_steps where request_id = ${requestId} order by seq`);

export const listAdminsAwaitingBatch = (db) =>
  db.rows(sql`
    select distinct admin_id from maintenance_requests where awaits_batch and admin_id is not null`);

// A parallel run waits on these rows and then finds them taken, so no request is told twice.
export const takeBatch = (db, adminId) =>
  db.rows(sql`
    update maintenance_requests set awaits_batch = false
    where admin_id = ${adminId} and awaits_batch
    returning id, category, urgency, filed_address`);
