import { personalPropertyChecks } from './personal.js';
import { propertyCheckRoutes } from './routes.js';
import { createPropertyChecks } from './service.js';

export const propertyChecksTopic = (parts) => {
  const service = createPropertyChecks(parts);
  return {
    service,
    routes: propertyCheckRoutes,
    personal: { propertyChecks: personalPropertyChecks },
    cases: { 'kyc/property_check': service.reviewCase },
    onEdit: { propertyChecks: service.followEdit },
    onRemove: { propertyChecks: service.followRemoval },
  };
};
