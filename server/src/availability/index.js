import { availabilityRoutes } from './routes.js';
import { createAvailability } from './service.js';

export const availabilityTopic = (parts) => {
  const service = createAvailability(parts);
  return {
    service,
    routes: availabilityRoutes,
    tasks: { checkAvailability: service.checkAll },
    schedule: { checkAvailability: '20 * * * *' },
    onLive: (tx, { noun, record }) => noun === 'listing' && service.restart(tx, record),
  };
};
