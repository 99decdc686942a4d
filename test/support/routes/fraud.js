import { ok } from '../client.js';
import { confirmFraud, STORY } from '../fraud.js';
import { forOwner, forUsers } from './answers.js';
import { shared } from './world.js';

const entry = shared((world) =>
  confirmFraud(world, { by: world.owner, phone: '+919123400001', name: 'Vikram Singh' }),
);

export const fraudRows = {
  'GET /fraud': [forUsers(200), async (world) => ({ query: { q: (await entry(world)).phone } })],
  'GET /fraud, by name': [forUsers(200), () => ({ query: { q: 'Vikram' } })],
  'POST /fraud/check': [forUsers(200), () => ({ body: { text: 'Pay a token to 91234 00001.' } })],
  'POST /fraud-reports': [
    forUsers(201),
    () => ({
      body: async (caller) => ({
        phone: '+919123400002',
        description: STORY,
        evidence: [await caller.upload('evidence')],
      }),
    }),
  ],
  'GET /me/fraud-reports': [forUsers(200)],
  // The entry names none of the callers, and only the owner is verified.
  'POST /fraud-disputes': [
    forOwner(201),
    async (world) => ({ body: { entryId: (await entry(world)).id, reason: 'He paid me back.' } }),
    (world, { id }) => ok(world.decide(id, 'approve')),
  ],
  'GET /me/fraud-disputes': [forUsers(200)],
};
