import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';
import { RECEIVED_INVITES } from './queries.js';

export const personalProperties = {
  export: lists(({ id }) => ({
    properties: sql`
      select id, address, created_at from properties where admin_id = ${id} order by created_at`,
    tenancies: sql`
      select property_id, address, t.created_at from tenancies t join properties on id = property_id
      where tenant_id = ${id} order by t.created_at`,
    invitesSent: sql`
      select property_id, phone, i.created_at
      from property_invites i join properties p on p.id = property_id
      where admin_id = ${id} order by i.created_at`,
    invitesReceived: sql`
      select address, created_at from (${RECEIVED_INVITES}) received
      where invitee_id = ${id} order by created_at`,
  })),

  // Invites go by number, so the number's next account would get them.
  hide: statements(({ phone }) => [sql`delete from property_invites where phone = ${phone}`]),

  records: ({ id }) => sql`select id from properties where admin_id = ${id}`,
};
