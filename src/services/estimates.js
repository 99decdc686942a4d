import { SECOND } from '../../rules/time';
import { http, once } from './http';

// Longer than the server waits for the AI, so that its own message arrives.
const timeout = 35 * SECOND;

export const estimatesApi = {
  ask: (home, attemptKey) => http.post('/ai/estimate', home, { ...once(attemptKey), timeout }),
  recent: async (limit) => (await http.get('/me/estimates', { params: { limit } })).items,
};
