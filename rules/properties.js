import * as z from 'zod';
import { personReply } from './accounts.js';
import { choice, fromText, id, line, oneOf, optional, phone, timestamp, uuid } from './fields.js';
import { pageQuery } from './paging.js';
import { cleanText } from './text.js';
import { DAY } from './time.js';

/** The two sides of a property. */
export const ROLES = { tenant: 'Tenant', admin: 'Landlord' };

/** Tenants and open invites together. A large PG fits. */
export const MAX_PEOPLE_PER_PROPERTY = 200;
/** A number left unused for this long may be given to someone else. */
export const INVITE_LIFETIME = 90 * DAY;
export const INVITES_BY_ONE_PERSON = {
  max: 100,
  per: DAY,
  message: 'You have sent a lot of invites today.',
};
export const INVITES_TO_ONE_NUMBER = {
  max: 10,
  per: DAY,
  message: 'You have invited this number many times today.',
};

// People write an address line by line, as on an envelope.
const onOneLine = (text) =>
  cleanText(text)
    .split('\n')
    .map((part) => part.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');

export const propertyInput = z.object({
  address: fromText(onOneLine, line({ missing: 'Enter the address.', max: 300 })),
});
export const inviteInput = z.object({ phone });

export const roleQuery = pageQuery.extend({
  role: optional(choice(ROLES, 'Choose admin or tenant.')),
});
export const inviteParams = z.object({ id, inviteId: id });
export const tenantParams = z.object({ id, tenantId: id });

/** An invite as its sender sees it. Nothing here depends on whether the number has an account. */
export const sentInviteReply = z.object({
  id: uuid,
  propertyId: uuid,
  phone: z.string(),
  createdAt: timestamp,
});

export const receivedInviteReply = sentInviteReply
  .omit({ phone: true })
  .extend({ address: z.string(), admin: personReply });

/** A tenant is given no invites, and no tenant but themselves. */
export const propertyReply = z.object({
  id: uuid,
  adminId: uuid,
  admin: personReply,
  address: z.string(),
  role: oneOf(ROLES).meta({ description: "The caller's side" }),
  tenantIds: z.array(uuid),
  tenants: z.array(personReply.extend({ since: timestamp })),
  pendingInvites: z.array(z.string()),
  invites: z.array(sentInviteReply),
  ongoingRequests: z.number(),
  createdAt: timestamp,
});

/** "Flat 402, Sai Residency, Kharadi, Pune" as a name ("Flat 402, Sai Residency") and the rest. */
export const splitAddress = (address) => {
  const parts = address.split(/ ?, ?/).filter(Boolean);
  const nameLength = parts.length > 2 ? 2 : 1;
  return {
    name: parts.slice(0, nameLength).join(', ') || address,
    rest: parts.slice(nameLength).join(', '),
  };
};
