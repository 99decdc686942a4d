import { addPublishingRoutes } from '../publishing/routes.js';
import { listingKind } from './kind.js';
import { createListings } from './service.js';

export const listingsTopic = (parts) => {
  const service = createListings(parts);
  return {
    ...service.handedIn,
    service,
    routes: async (api) => addPublishingRoutes(api, service, listingKind),
  };
};
