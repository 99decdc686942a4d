import { personalSessions } from './personal.js';
import { sessionRoutes } from './routes.js';
import { createSessions } from './service.js';

export const sessionsTopic = (parts) => {
  const service = createSessions(parts);
  return {
    service,
    routes: sessionRoutes,
    personal: personalSessions(service),
    tasks: { sweepSessions: service.sweep },
    schedule: { sweepSessions: '10 21 * * *' },
  };
};
