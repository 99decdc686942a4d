import { moderationRoutes } from './routes.js';
import { createModeration } from './service.js';

export const moderationTopic = (parts) => ({
  service: createModeration(parts),
  routes: moderationRoutes,
});
