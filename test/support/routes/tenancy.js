import { ok } from '../client.js';
import { addProperty, ADDRESS, fileRequest, invite, moveIn } from '../tenancy.js';
import { forOwner, forUsers, on, privateToOwner } from './answers.js';
import { shared, STREET_ADDRESS } from './world.js';

const REQUEST = { category: 'plumbing', urgency: 'low', description: 'The tap drips.', photos: [] };

const neighbour = shared((world) => world.signUp('Ananya Iyer'));
const newProperty = (world) => addProperty(world.owner, STREET_ADDRESS);
const newLet = async (world) =>
  moveIn(world.owner, await newProperty(world), await neighbour(world));
const property = shared(newLet);
const newRequest = async (world) => ok(fileRequest(await neighbour(world), await property(world)));

const inviteToOwner = async (world) => {
  const admin = await neighbour(world);
  return ok(invite(admin, await addProperty(admin), world.owner.phone));
};
const ownersHome = shared(async (world) =>
  ok(world.owner.post(`/me/invites/${(await inviteToOwner(world)).id}/accept`)),
);

export const tenancyRows = {
  'POST /properties': [forUsers(201), () => ({ body: { address: ADDRESS } })],
  'GET /properties/{id}': [privateToOwner(200), on(property)],
  'GET /properties': [forUsers(200)],
  'PATCH /properties/{id}': [privateToOwner(200), on(property, { address: STREET_ADDRESS })],
  'DELETE /properties/{id}': [privateToOwner(204), on(newProperty)],
  'DELETE /properties/{id}/tenants/{tenantId}': [
    privateToOwner(204),
    async (world) => ({
      params: { id: (await newLet(world)).id, tenantId: (await neighbour(world)).id },
    }),
  ],

  'POST /properties/{id}/invites': [privateToOwner(201), on(property, { phone: '91234 00003' })],
  'DELETE /properties/{id}/invites/{inviteId}': [
    privateToOwner(204),
    async (world) => {
      const sent = await ok(invite(world.owner, await property(world), world.newPhone()));
      return { params: { id: sent.propertyId, inviteId: sent.id } };
    },
  ],
  'GET /me/invites': [forUsers(200)],
  'POST /me/invites/{id}/accept': [privateToOwner(200), on(inviteToOwner)],
  'POST /me/invites/{id}/decline': [privateToOwner(204), on(inviteToOwner)],

  'POST /maintenance': [
    forOwner(201),
    async (world) => ({ body: { ...REQUEST, propertyId: (await ownersHome(world)).id } }),
  ],
  'GET /maintenance/{id}': [privateToOwner(200), on(newRequest)],
  'GET /maintenance': [forUsers(200)],
  'PATCH /maintenance/{id}': [privateToOwner(200), on(newRequest, { status: 'acknowledged' })],
};
