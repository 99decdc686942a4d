import { flagRoutes } from './routes.js';
import { createFlags } from './service.js';

export const flagsTopic = (parts) => {
  const service = createFlags(parts);
  return { service, routes: flagRoutes, cases: { content: service.contentCase } };
};
