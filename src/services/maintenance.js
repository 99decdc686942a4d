import { http, once } from './http';

export const maintenanceApi = {
  list: (params) => http.get('/maintenance', { params }),
  read: (id) => http.get(`/maintenance/${encodeURIComponent(id)}`),
  create: (body, attemptKey) => http.post('/maintenance', body, once(attemptKey)),
  move: (id, body) => http.patch(`/maintenance/${id}`, body),
};
