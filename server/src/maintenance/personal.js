import { moveTo, STATUSES } from '../../../rules/maintenance.js';
import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

const ADMINS_STEPS = Object.keys(STATUSES).filter((status) => moveTo(status).by === 'admin');

const isStepByAdmin = (id) => sql`
  status = any(${ADMINS_STEPS})
  and request_id in (select id from maintenance_requests where admin_id = ${id})`;

export const personalMaintenance = {
  export: lists(({ id }) => ({
    maintenanceRequests: sql`
      select id, filed_address as address, category, urgency, description, photos, status, created_at
      from maintenance_requests where tenant_id = ${id} order by created_at`,
    maintenanceSteps: sql`
      select request_id, status, note, created_at from maintenance_steps
      where request_id in (select id from maintenance_requests where tenant_id = ${id})
      union all
      select request_id, status, note, created_at from maintenance_steps where ${isStepByAdmin(id)}
      order by request_id, created_at`,
  })),

  hide: statements(({ id }) => [
    sql`update maintenance_requests set photos = '{}', awaits_batch = false where tenant_id = ${id}`,
  ]),

  records: ({ id }) => sql`select id from maintenance_requests where tenant_id = ${id}`,

  // Their tenants keep each request and its timeline, without the landlord's own words.
  erase: statements(({ id }) => [
    sql`update maintenance_steps set note = null where ${isStepByAdmin(id)}`,
  ]),
};
