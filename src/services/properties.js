import { http, once } from './http';

export const propertiesApi = {
  list: (params) => http.get('/properties', { params }),
  read: (id) => http.get(`/properties/${encodeURIComponent(id)}`),
  create: (body, attemptKey) => http.post('/properties', body, once(attemptKey)),
  edit: (id, changes) => http.patch(`/properties/${id}`, changes),
  remove: (id) => http.delete(`/properties/${id}`),
  endTenancy: ({ id, tenantId }) => http.delete(`/properties/${id}/tenants/${tenantId}`),
};

export const invitesApi = {
  send: (propertyId, body) => http.post(`/properties/${propertyId}/invites`, body),
  withdraw: ({ propertyId, id }) => http.delete(`/properties/${propertyId}/invites/${id}`),
  received: (params) => http.get('/me/invites', { params }),
  accept: (id) => http.post(`/me/invites/${id}/accept`, {}),
  decline: (id) => http.post(`/me/invites/${id}/decline`, {}),
};
