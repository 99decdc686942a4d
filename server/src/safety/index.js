import { personalSafety } from './personal.js';
import { safetyRoutes } from './routes.js';
import { createSafety } from './service.js';

export const safetyTopic = (parts) => {
  const { handedIn, ...service } = createSafety(parts);
  return {
    ...handedIn,
    service,
    routes: safetyRoutes,
    personal: personalSafety,
    tasks: { ...handedIn.tasks, rescoreAreas: () => service.rescoreAll() },
    // 03:00 in India.
    schedule: { rescoreAreas: '30 21 * * *' },
  };
};
