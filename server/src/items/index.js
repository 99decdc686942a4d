import { addPublishingRoutes } from '../publishing/routes.js';
import { itemKind } from './kind.js';
import { createItems } from './service.js';

export const itemsTopic = (parts) => {
  const service = createItems(parts);
  return {
    ...service.handedIn,
    service,
    routes: async (api) => addPublishingRoutes(api, service, itemKind),
  };
};
