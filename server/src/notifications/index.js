import { personalNotifications } from './personal.js';
import { notificationRoutes } from './routes.js';
import { createNotifications } from './service.js';

export const notificationsTopic = (parts) => {
  const service = createNotifications(parts);
  return {
    service,
    routes: notificationRoutes,
    personal: personalNotifications,
    tasks: { pushNotification: service.push },
  };
};
