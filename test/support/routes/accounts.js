import { ok } from '../client.js';
import { asUpload, plainPicture } from '../pictures.js';
import { forAccounts, forAnyone, forUsers, on, privateToOwner } from './answers.js';
import { liveListing } from './world.js';

const owner = (world) => world.owner;
const photo = (urlIn) => on(async (world) => ({ id: (await urlIn(world)).split('/').at(-1) }));
const newSession = async (world) => ({ body: (await world.signIn()).tokens });
const notice = async (world) => (await ok(world.owner.get('/me/notifications'))).items[0];

export const rejectCase = (world, { id }) => ok(world.decide(id, 'reject', { note: 'Blurred' }));

export const accountRows = {
  'GET /health': [forAnyone(200)],
  'GET /openapi.json': [forAnyone(200)],

  'POST /auth/otp/request': [
    forAnyone(200),
    (world) => ({ body: () => ({ phone: world.newPhone() }) }),
  ],
  'POST /auth/otp/verify': [
    forAnyone(200),
    (world) => ({
      body: async () => {
        const phone = world.newPhone();
        await ok(world.nobody.post('/auth/otp/request', { phone }));
        return { phone, code: world.sms.lastCodeFor(phone) };
      },
    }),
  ],
  'POST /auth/refresh': [forAnyone(200), newSession],
  'POST /auth/logout': [forAnyone(204), newSession],

  'GET /me': [forAccounts(200)],
  'PATCH /me': [forUsers(200), () => ({ body: { city: 'Mumbai' } })],

  'GET /me/blocks': [forUsers(200)],
  'PUT /me/blocks/{id}': [{ ...forUsers(204), owner: 422 }, on(owner)],
  'DELETE /me/blocks/{id}': [forUsers(204), on(owner)],

  'GET /me/notifications': [forUsers(200)],
  'GET /me/notifications/unread': [forUsers(200)],
  // Anyone else is given their own count, and the owner's notice stays unread.
  'POST /me/notifications/{id}/read': [forUsers(200), on(notice)],
  'POST /me/notifications/read': [forUsers(200), () => ({ body: {} })],

  'POST /media': [
    forUsers(201),
    async () => ({ body: asUpload(await plainPicture().jpeg().toBuffer()) }),
  ],
  'GET /media/{id}, in a live listing': [
    forAnyone(200),
    photo(async (world) => (await liveListing(world)).photos[0]),
  ],
  'GET /media/{id}, not attached yet': [
    { ...privateToOwner(200), suspended: 404 },
    photo((world) => world.owner.upload()),
  ],
  'GET /media/{id}, of an ID': [
    { ...forUsers(404), suspended: 404, moderator: 200 },
    photo(async (world) => {
      const [idImagePath, selfiePath] = [
        await world.owner.upload('kyc'),
        await world.owner.upload('kyc'),
      ];
      await rejectCase(
        world,
        await ok(world.owner.post('/kyc', { idImagePath, selfiePath, consent: true })),
      );
      return idImagePath;
    }),
  ],

  'GET /kyc': [forUsers(200)],
  'POST /kyc': [
    forUsers(201),
    () => ({
      body: async (caller) => ({
        idImagePath: await caller.upload('kyc'),
        selfiePath: await caller.upload('kyc'),
        propertyDocPaths: [await caller.upload('kyc')],
        consent: true,
      }),
    }),
    rejectCase,
  ],

  'GET /grievance-contact': [forAccounts(200)],
  'GET /me/export': [forAccounts(200)],
  'DELETE /me': [forAccounts(204)],
};
