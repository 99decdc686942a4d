import { personalEstimates } from './personal.js';
import { estimateRoutes } from './routes.js';
import { createEstimates } from './service.js';

export const estimatesTopic = (parts) => ({
  service: createEstimates(parts),
  routes: estimateRoutes,
  personal: personalEstimates,
});
