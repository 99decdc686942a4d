import { http } from './http';

export const searchesApi = {
  list: (params) => http.get('/me/searches', { params }),
  save: (search) => http.post('/me/searches', search),
  remove: (id) => http.delete(`/me/searches/${id}`),
};
