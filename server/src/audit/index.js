import { personalAudit } from './personal.js';
import { auditRoutes } from './routes.js';
import { createAudit } from './service.js';

export const auditTopic = (parts) => ({
  service: createAudit(parts),
  routes: auditRoutes,
  personal: personalAudit,
});
