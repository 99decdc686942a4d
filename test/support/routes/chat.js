import { randomUUID } from 'node:crypto';
import { newEnquiry, say } from '../chat.js';
import { forUsers, notForOwner, on, privateToOwner } from './answers.js';
import { liveListing, shared } from './world.js';

// Nobody has reported it, so it is closed to moderators too.
const thread = shared(async (world) => {
  const enquiry = await newEnquiry(world, await liveListing(world));
  await say(enquiry.socket, enquiry.thread, 'Is it still free?');
  return enquiry.thread;
});

const message = (contentBy) => async (world) => ({
  body: async (caller) => ({
    threadId: (await thread(world)).id,
    clientId: randomUUID(),
    ...(await contentBy(caller)),
  }),
});

export const chatRows = {
  'POST /threads': [
    notForOwner(201),
    async (world) => ({
      body: { contextType: 'listing', contextId: (await liveListing(world)).id },
    }),
  ],
  'GET /threads': [forUsers(200)],
  'GET /threads/unread': [forUsers(200)],
  'GET /threads/{id}': [privateToOwner(200), on(thread)],
  'GET /threads/{id}/messages': [privateToOwner(200), on(thread)],
  'POST /threads/{id}/read': [privateToOwner(204), on(thread, { seq: 1 })],
  'EMIT message:send': [privateToOwner(200), message(() => ({ text: 'Yes, it is.' }))],
  'EMIT message:send, a photo': [
    privateToOwner(200),
    message(async (caller) => ({ imageUrl: await caller.upload('chat') })),
  ],
  'POST /flags, on a chat': [
    privateToOwner(201),
    async (world) => ({
      body: { targetType: 'thread', targetId: (await thread(world)).id, reason: 'Rude' },
    }),
  ],
};
