import { http, once } from './http';

/** The calls that `listings` and `items` both have. */
export const publishingApi = (collection) => ({
  search: (params) => http.get(`/${collection}`, { params }),
  mine: (params) => http.get(`/me/${collection}`, { params }),
  read: (id) => http.get(`/${collection}/${encodeURIComponent(id)}`),
  create: (body, attemptKey) => http.post(`/${collection}`, body, once(attemptKey)),
  edit: (id, changes) => http.patch(`/${collection}/${id}`, changes),
  act: (id, action) => http.post(`/${collection}/${id}/${action}`, {}),
  remove: (id) => http.delete(`/${collection}/${id}`),
});
