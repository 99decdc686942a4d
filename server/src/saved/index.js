import { personalSaved } from './personal.js';
import { savedRoutes } from './routes.js';
import { createSaved } from './service.js';

export const savedTopic = (parts) => ({
  service: createSaved(parts),
  routes: savedRoutes,
  personal: personalSaved,
});
