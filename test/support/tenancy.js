import { ok } from './client.js';

export const ADDRESS = 'Flat 402, Sai Residency, Kharadi, Pune 411014';

export const addProperty = (admin, address = ADDRESS) => ok(admin.post('/properties', { address }));

export const invite = (admin, property, phone) =>
  admin.post(`/properties/${property.id}/invites`, { phone });

export const moveIn = async (admin, property, tenant) => {
  const { id } = await ok(invite(admin, property, tenant.phone));
  return ok(tenant.post(`/me/invites/${id}/accept`));
};

/** A new admin, property and tenant, linked. */
export const startTenancy = async (server) => {
  const admin = await server.signUp('Rajesh Kulkarni');
  const tenant = await server.signUp('Ananya Iyer');
  const property = await addProperty(admin);
  await moveIn(admin, property, tenant);
  return { admin, tenant, property };
};

export const fileRequest = (tenant, property, changes, headers) =>
  tenant.post(
    '/maintenance',
    {
      propertyId: property.id,
      category: 'plumbing',
      urgency: 'low',
      description: 'The kitchen tap drips.',
      photos: [],
      ...changes,
    },
    headers,
  );

export const setStatus = (person, request, status, note) =>
  person.patch(`/maintenance/${request.id}`, { status, note });

export const resolveRequest = async (admin, request) => {
  await ok(setStatus(admin, request, 'acknowledged'));
  await ok(setStatus(admin, request, 'in_progress'));
  return ok(setStatus(admin, request, 'resolved'));
};
