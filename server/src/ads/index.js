import { personalAds } from './personal.js';
import { adRoutes } from './routes.js';
import { createAds } from './service.js';

export const adsTopic = (parts) => ({
  service: createAds(parts),
  routes: adRoutes,
  personal: personalAds,
});
