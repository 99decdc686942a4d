import { http } from './http';

export const chatApi = {
  open: (context) => http.post('/threads', context),
  list: (page) => http.get('/threads', { params: { ...page, withMessages: true } }),
  read: (id) => http.get(`/threads/${id}`),
  history: (id, params) => http.get(`/threads/${id}/messages`, { params }),
  markRead: (id, seq) => http.post(`/threads/${id}/read`, { seq }),
  unreadTotal: async () => (await http.get('/threads/unread')).total,
};
