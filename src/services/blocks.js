import { http } from './http';

export const blocksApi = {
  list: (params) => http.get('/me/blocks', { params }),
  block: (id) => http.put(`/me/blocks/${id}`),
  unblock: (id) => http.delete(`/me/blocks/${id}`),
};
