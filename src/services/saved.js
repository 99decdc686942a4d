import { http } from './http';

export const savedApi = {
  list: (params) => http.get('/me/saved', { params }),
  ids: async () => (await http.get('/me/saved-ids')).ids,
  save: (id) => http.put(`/me/saved/${id}`),
  unsave: (id) => http.delete(`/me/saved/${id}`),
};
