import { http, once } from './http';

export const estimatesApi = {
  ask: (home, attemptKey) => http.post('/ai/estimate', home, once(attemptKey)),
  recent: async (limit) => (await http.get('/me/estimates', { params: { limit } })).items,
};
