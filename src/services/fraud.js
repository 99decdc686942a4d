import { http, once } from './http';

export const fraudApi = {
  search: (params) => http.get('/fraud', { params }),
  check: (body) => http.post('/fraud/check', body),
  report: (body, attemptKey) => http.post('/fraud-reports', body, once(attemptKey)),
  dispute: (body, attemptKey) => http.post('/fraud-disputes', body, once(attemptKey)),
  myReports: (params) => http.get('/me/fraud-reports', { params }),
  myDisputes: (params) => http.get('/me/fraud-disputes', { params }),
};
