import { personalBlocks } from './personal.js';
import { blockRoutes } from './routes.js';
import { createBlocks } from './service.js';

export const blocksTopic = (parts) => ({
  service: createBlocks(parts),
  routes: blockRoutes,
  personal: personalBlocks,
});
