import { followDeletedStanding, personalAccount } from './personal.js';
import { accountRoutes } from './routes.js';
import { createAccounts } from './service.js';

export const accountsTopic = (parts) => {
  const service = createAccounts(parts);
  return {
    service,
    routes: accountRoutes,
    personal: personalAccount,
    onSuspend: followDeletedStanding(service),
    tasks: { sweepCodes: service.sweepCodes },
    schedule: { sweepCodes: '20 * * * *' },
    flaggable: { user: { find: service.findReported } },
  };
};
