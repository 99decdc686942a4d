import { randomUUID } from 'node:crypto';

export const createPushStandIn = () => {
  const pushes = [];

  return {
    pushes,
    registerDevice: async () => `dev-${randomUUID()}`,
    notify: async (userId, { title, body, urgency }) => {
      pushes.push({ userId, title, body, urgency });
    },
    sentTo: (id) => pushes.filter(({ userId }) => userId === id).map(({ userId, ...push }) => push),
  };
};
