import { TERMS } from '../agreements.js';
import { ok } from '../client.js';
import { KHARADI } from '../listings.js';
import { forUsers, on, privateToOwner } from './answers.js';
import { shared, STREET_ADDRESS } from './world.js';

const DRAFT = { fields: TERMS, body: '<p>The licensee pays the fee by the fifth.</p>' };

const newAgreement = (world) =>
  ok(world.owner.post('/agreements', { ...DRAFT, fields: { ...TERMS, address: STREET_ADDRESS } }));
const agreement = shared(newAgreement);

export const toolRows = {
  'POST /ai/estimate': [
    forUsers(201),
    () => ({ body: { ...KHARADI, type: '2BHK', furnishing: 'semi' } }),
  ],
  'GET /me/estimates': [forUsers(200)],

  'POST /ai/agreement': [forUsers(200), () => ({ body: { ...TERMS, extraClauses: ['No pets.'] } })],
  'POST /agreements': [
    forUsers(201),
    () => ({ body: DRAFT }),
    (world, { id }) => ok(world.owner.delete(`/agreements/${id}`)),
  ],
  'GET /agreements/{id}': [privateToOwner(200), on(agreement)],
  'GET /agreements/{id}/pdf': [privateToOwner(200), on(agreement)],
  'GET /agreements/{id}/text': [privateToOwner(200), on(agreement)],
  'GET /agreements': [forUsers(200)],
  'PATCH /agreements/{id}': [privateToOwner(200), on(agreement, DRAFT)],
  'DELETE /agreements/{id}': [privateToOwner(204), on(newAgreement)],
};
