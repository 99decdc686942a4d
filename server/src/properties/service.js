import { links } from '../../../rules/links.js';
import { conflict, forbidden, found } from '../core/errors.js';
import * as queries from './queries.js';

/** Adds the tenants and invites that the viewer may know of. */
const withPeople = async (db, viewerId, properties) => {
  const ids = properties.map(({ id }) => id);
  const allTenants = await queries.listTenants(db, ids);
  const allInvites = await queries.listSentInvites(db, ids);

  return properties.map((property) => {
    const isAdmin = property.role === 'admin';
    const isHere = ({ propertyId }) => propertyId === property.id;
    const invites = isAdmin ? allInvites.filter(isHere) : [];
    const tenants = allTenants
      .filter((tenancy) => isHere(tenancy) && (isAdmin || tenancy.person.id === viewerId))
      .map(({ person, createdAt }) => ({ ...person, since: createdAt }));
    return {
      ...property,
      tenants,
      tenantIds: tenants.map(({ id }) => id),
      invites,
      pendingInvites: invites.map(({ phone }) => phone),
    };
  });
};

const read = async (db, user, id) => {
  const property = found(await queries.findProperty(db, user.id, id), 'property');
  return (await withPeople(db, user.id, [property]))[0];
};

// Whatever changes a property or its people holds this lock, so such changes happen one at a time.
const lock = async (tx, user, id) => {
  await queries.lockProperty(tx, id);
  return read(tx, user, id);
};

const lockAsAdmin = async (tx, user, id) => {
  const property = await lock(tx, user, id);
  if (property.role !== 'admin') throw forbidden('admin_only', 'Only the landlord can do this.');
  return property;
};

const lockAsTenant = async (tx, user, id) => {
  found(await queries.lockProperty(tx, id), 'property');
  const property = await queries.findProperty(tx, user.id, id);
  if (property?.role !== 'tenant') {
    throw forbidden('not_a_tenant', 'Only a tenant who is linked to this home can do this.');
  }
  return property;
};

export const createProperties = ({ db, clock, notifications }) => ({
  lock,
  lockAsAdmin,
  lockAsTenant,

  read: (user, id) => read(db, user, id),

  list: async (user, query) => {
    const page = await queries.pageOfProperties(db, user.id, query);
    return { ...page, items: await withPeople(db, user.id, page.items) };
  },

  create: async (tx, user, { address }) => {
    const property = { adminId: user.id, address, createdAt: clock.now() };
    return read(tx, user, (await queries.insertProperty(tx, property)).id);
  },

  edit: (user, id, { address }) =>
    db.transaction(async (tx) => {
      const property = await lockAsAdmin(tx, user, id);
      await queries.setAddress(tx, id, address);
      return { ...property, address };
    }),

  remove: (user, id) =>
    db.transaction(async (tx) => {
      const { tenants } = await lockAsAdmin(tx, user, id);
      if (tenants.length > 0) {
        throw conflict('has_tenants', 'End each tenancy before you remove this property.');
      }
      await queries.deleteProperty(tx, id);
    }),

  endTenancy: (user, id, tenantId) =>
    db.transaction(async (tx) => {
      const { role, admin, address, tenants } = await lock(tx, user, id);
      const tenant = tenants.find((person) => person.id === tenantId);
      found(tenant, 'tenancy');
      await queries.deleteTenancy(tx, id, tenantId);

      const [ender, other] = role === 'admin' ? [admin, tenant] : [tenant, admin];
      await notifications.send(tx, other.id, {
        title: `${ender.firstName} ended the tenancy on Pakka`,
        body: address,
        link: role === 'admin' ? links.maintenance : links.property(id),
        aboutUserId: ender.id,
      });
    }),
});
