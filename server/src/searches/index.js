import { createAlerts } from './alerts.js';
import { personalSearches } from './personal.js';
import { searchRoutes } from './routes.js';
import { createSearches } from './service.js';

export const searchesTopic = (parts) => {
  const { announce, alertSeekers } = createAlerts(parts);
  return {
    service: { ...createSearches(parts), announce },
    routes: searchRoutes,
    personal: personalSearches,
    tasks: { alertSeekers },
    onLive: (tx, { noun, record }) => noun === 'listing' && announce(tx, record),
  };
};
