import { http } from './http';

export const notificationsApi = {
  inbox: (params) => http.get('/me/notifications', { params }),
  unread: () => http.get('/me/notifications/unread'),
  markRead: (id) => http.post(`/me/notifications/${id}/read`, {}),
  markAllRead: (upTo) => http.post('/me/notifications/read', { upTo }),
};
