import { notificationRoutes } from './routes.js';
import { createNotifications } from './service.js';

export const notificationsTopic = (parts) => {
  const service = createNotifications(parts);
  return { service, routes: notificationRoutes, tasks: { pushNotification: service.push } };
};
