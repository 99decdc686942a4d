import { personalKyc } from './personal.js';
import { kycRoutes } from './routes.js';
import { createKyc } from './service.js';

export const kycTopic = (parts) => {
  const service = createKyc(parts);
  return {
    service,
    routes: kycRoutes,
    personal: personalKyc,
    cases: { kyc: service.reviewCase },
  };
};
