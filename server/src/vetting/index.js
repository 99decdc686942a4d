import { createVetting } from './service.js';

export const vettingTopic = (parts) => ({ vetting: createVetting(parts) });
