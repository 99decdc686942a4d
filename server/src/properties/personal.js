import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';
import { RECEIVED_INVITES } from './queries.js';

const ownProperties = ({ id }) => sql`select id from properties where admin_id = ${id}`;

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

  hide: statements(({ id, phone }) => [
    // Invites go by number, so the number's next account would get them.
    sql`delete from property_invites where phone = ${phone}`,
    sql`delete from tenancies where tenant_id = ${id}`,
    sql`delete from tenancies where property_id in (${ownProperties({ id })})`,
  ]),

  records: ownProperties,
};
