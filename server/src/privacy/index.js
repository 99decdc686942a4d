import { personalPlumbing } from './plumbing.js';
import { privacyRoutes } from './routes.js';
import { createPrivacy } from './service.js';

export const privacyTopic = (parts) => {
  const service = createPrivacy(parts);
  return {
    service,
    routes: privacyRoutes,
    tasks: { purgeDeleted: service.purge },
    schedule: { purgeDeleted: '5 * * * *' },
    onJoin: service.rejoin,
    personal: personalPlumbing,
  };
};
