import { http, once } from './http';

export const safetyApi = {
  score: (areaKey) => http.get(`/areas/${encodeURIComponent(areaKey)}/score`),
  reports: (params) => http.get('/safety-reports', { params }),
  file: (body, attemptKey) => http.post('/safety-reports', body, once(attemptKey)),
};
