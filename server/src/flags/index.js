import { personalFlags } from './personal.js';
import { flagRoutes } from './routes.js';
import { createFlags } from './service.js';

export const flagsTopic = (parts) => {
  const service = createFlags(parts);
  return {
    service,
    routes: flagRoutes,
    personal: personalFlags,
    cases: { content: service.contentCase },
  };
};
