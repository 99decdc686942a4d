import { forgetDecidedNumbers, personalCases } from './personal.js';
import { moderationRoutes } from './routes.js';
import { createModeration } from './service.js';

export const moderationTopic = (parts) => ({
  service: createModeration(parts),
  routes: moderationRoutes,
  personal: personalCases,
  tasks: { forgetDecidedNumbers: () => forgetDecidedNumbers(parts.db) },
  schedule: { forgetDecidedNumbers: '15 * * * *' },
});
