import { personalAgreements } from './personal.js';
import { agreementRoutes } from './routes.js';
import { createAgreements } from './service.js';

export const agreementsTopic = (parts) => ({
  service: createAgreements(parts),
  routes: agreementRoutes,
  personal: personalAgreements,
});
