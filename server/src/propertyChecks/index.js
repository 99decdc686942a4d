import { personalPropertyChecks } from './personal.js';
import { propertyCheckRoutes } from './routes.js';
import { createPropertyChecks } from './service.js';

export const propertyChecksTopic = (parts) => {
  const service = createPropertyChecks(parts);
  return {
    service,
    routes: propertyCheckRoutes,
    personal: personalPropertyChecks,
    cases: { 'kyc/property_check': service.reviewCase },
    onEdit: service.followEdit,
    onRemove: service.followRemoval,
  };
};
