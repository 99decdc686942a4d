import * as z from 'zod';
import { postJson } from './postJson.js';

const registration = z.object({ token: z.string().max(4096).nullish() });

/**
 * The PushGateway interface. `registerDevice` may give a token, which is kept until sign-out.
 * `notify` is given those that are kept, so that it sends nothing to a device that has signed out.
 */
export const createPushGateway = (address) => ({
  registerDevice: async (userId) => {
    const answer = await postJson(address, { action: 'registerDevice', userId });
    return registration.parse(JSON.parse(answer || '{}')).token;
  },

  notify: async (userId, { title, body, urgency, link, tokens }) => {
    await postJson(address, { action: 'notify', userId, title, body, urgency, link, tokens });
  },
});
