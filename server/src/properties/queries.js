import { pageByTime } from '../core/paging.js';
import { allOf, sql, values } from '../core/sql.js';

// Who may read a property, and as what. The list and the detail share it.
const propertiesOf = (viewerId, { id, role }) => sql`
  select side.id, side.role, side.linked_at, p.admin_id, p.address, p.created_at,
    public_person(admin) as admin,
    (
      select count(*) from maintenance_requests r
      where r.property_id = p.id and r.stage = 'ongoing'
        and side.viewer_id in (r.admin_id, r.tenant_id)
    ) as ongoing_requests
  from (
    select id, admin_id as viewer_id, text 'admin' as role, created_at as linked_at from properties
    union all
    select property_id, tenant_id, text 'tenant', created_at from tenancies
  ) side
  join properties p on p.id = side.id
  join users admin on admin.id = p.admin_id and admin.first_name is not null
  where ${allOf(
    sql`side.viewer_id = ${viewerId}`,
    id && sql`side.id = ${id}`,
    role && sql`side.role = ${role}`,
  )}`;

export const findProperty = (db, viewerId, id) => db.row(propertiesOf(viewerId, { id }));

export const pageOfProperties = (db, viewerId, { role, ...paging }) =>
  pageByTime(db, propertiesOf(viewerId, { role }), paging, { by: 'linked_at' });

export const insertProperty = (db, property) =>
  db.row(sql`insert into properties ${values(property)} returning id`);

export const lockProperty = (db, id) =>
  db.row(sql`select * from properties where id = ${id} for no key update`);

export const setAddress = (db, id, address) =>
  db.rows(sql`update properties set address = ${address} where id = ${id}`);

export const deleteProperty = (db, id) => db.rows(sql`delete from properties where id = ${id}`);

export const listTenants = (db, propertyIds) =>
  db.rows(sql`
    select t.property_id, t.created_at, u.phone, public_person(u) as person
    from tenancies t join users u on u.id = t.tenant_id and u.first_name is not null
    where t.property_id = any(${propertyIds})
    order by t.created_at`);

export const insertTenancy = (db, tenancy) =>
  db.rows(sql`insert into tenancies ${values(tenancy)}`);

export const deleteTenancy = (db, propertyId, tenantId) =>
  db.rows(sql`delete from tenancies where (property_id, tenant_id) = (${propertyId}, ${tenantId})`);

export const listSentInvites = (db, propertyIds) =>
  db.rows(sql`
    select * from property_invites where property_id = any(${propertyIds}) order by created_at`);

export const insertInvite = (db, invite) =>
  db.row(sql`insert into property_invites ${values(invite)} returning *`);

export const deleteInvite = (db, propertyId, id) =>
  db.row(sql`
    delete from property_invites where id = ${id} and property_id = ${propertyId} returning id`);

export const deleteInvitesSentBefore = (db, time) =>
  db.rows(sql`delete from property_invites where created_at < ${time}`);

// An invite from someone blocked or suspended is kept from its invitee, and its sender is not told.
export const RECEIVED_INVITES = sql`
  select i.*, invitee.id as invitee_id, p.address, public_person(admin) as admin
  from property_invites i
  join users invitee on invitee.phone = i.phone
  join properties p on p.id = i.property_id
  join users admin on admin.id = p.admin_id and admin.first_name is not null
  where admin.suspended_at is null
    and not exists (select from blocks where blocker_id = invitee.id and blocked_id = admin.id)`;

export const findReceivedInvite = (db, id) => db.row(sql`${RECEIVED_INVITES} and i.id = ${id}`);

export const pageOfReceivedInvites = (db, userId, paging) =>
  pageByTime(db, sql`${RECEIVED_INVITES} and invitee.id = ${userId}`, paging);
