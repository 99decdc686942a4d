import { idParams } from '../../../rules/fields.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';
import {
  inviteInput,
  inviteParams,
  propertyInput,
  propertyReply,
  receivedInviteReply,
  roleQuery,
  sentInviteReply,
  tenantParams,
} from '../../../rules/properties.js';

const oneProperty = { params: idParams, response: { 200: propertyReply } };

const inviteRoutes = (api, invites) => {
  api.post(
    '/properties/:id/invites',
    {
      schema: {
        summary: 'Invite a tenant by phone number',
        params: idParams,
        body: inviteInput,
        response: { 201: sentInviteReply },
      },
    },
    ({ user, params, body }, reply) =>
      reply.created((tx) => invites.send(tx, user, params.id, body)),
  );

  api.delete(
    '/properties/:id/invites/:inviteId',
    { schema: { summary: 'Withdraw an invite', params: inviteParams } },
    ({ user, params }, reply) =>
      reply.emptyAfter(invites.withdraw(user, params.id, params.inviteId)),
  );

  api.get(
    '/me/invites',
    {
      schema: {
        summary: 'Invites to my number',
        querystring: pageQuery,
        response: { 200: pageOf(receivedInviteReply) },
      },
    },
    ({ user, query }) => invites.received(user, query),
  );

  api.post(
    '/me/invites/:id/accept',
    { schema: { summary: 'Accept an invite', ...oneProperty } },
    ({ user, params }) => invites.accept(user, params.id),
  );

  api.post(
    '/me/invites/:id/decline',
    { schema: { summary: 'Decline an invite', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(invites.decline(user, params.id)),
  );
};

export const propertyRoutes = async (api, { properties }) => {
  inviteRoutes(api, properties.invites);

  api.get(
    '/properties',
    {
      schema: {
        summary: 'Properties that I administer or live in',
        querystring: roleQuery,
        response: { 200: pageOf(propertyReply) },
      },
    },
    ({ user, query }) => properties.list(user, query),
  );

  api.post(
    '/properties',
    {
      schema: { summary: 'Add a property', body: propertyInput, response: { 201: propertyReply } },
    },
    ({ user, body }, reply) => reply.created((tx) => properties.create(tx, user, body)),
  );

  api.get(
    '/properties/:id',
    { schema: { summary: 'A property', ...oneProperty } },
    ({ user, params }) => properties.read(user, params.id),
  );

  api.patch(
    '/properties/:id',
    { schema: { summary: 'Correct the address', body: propertyInput, ...oneProperty } },
    ({ user, params, body }) => properties.edit(user, params.id, body),
  );

  api.delete(
    '/properties/:id',
    { schema: { summary: 'Remove a property that has no tenants', params: idParams } },
    ({ user, params }, reply) => reply.emptyAfter(properties.remove(user, params.id)),
  );

  api.delete(
    '/properties/:id/tenants/:tenantId',
    { schema: { summary: 'End a tenancy, as its admin or its tenant', params: tenantParams } },
    ({ user, params }, reply) =>
      reply.emptyAfter(properties.endTenancy(user, params.id, params.tenantId)),
  );
};
