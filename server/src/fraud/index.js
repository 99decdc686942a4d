import { personalFraud } from './personal.js';
import { fraudRoutes } from './routes.js';
import { createFraud } from './service.js';

export const fraudTopic = (parts) => {
  const service = createFraud(parts);
  return {
    service,
    routes: fraudRoutes,
    personal: personalFraud(service),
    cases: { fraud: service.reviewCase },
  };
};
