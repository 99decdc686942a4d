import { listingRoutes } from './routes.js';
import { createListings } from './service.js';

export const listingsTopic = (parts) => {
  const service = createListings(parts);
  return { ...service.handedIn, service, routes: listingRoutes };
};
