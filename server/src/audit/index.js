import { createAudit } from './service.js';

export const auditTopic = (parts) => ({ service: createAudit(parts) });
