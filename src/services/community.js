import { http, once } from './http';

const postPath = (id) => `/posts/${encodeURIComponent(id)}`;

export const communityApi = {
  feed: (params) => http.get('/posts', { params }),
  read: (id) => http.get(postPath(id)),
  post: (body, attemptKey) => http.post('/posts', body, once(attemptKey)),
  removePost: (id) => http.delete(postPath(id)),
  like: (id) => http.put(`${postPath(id)}/like`),
  unlike: (id) => http.delete(`${postPath(id)}/like`),
  comments: (id, params) => http.get(`${postPath(id)}/comments`, { params }),
  comment: (id, body, attemptKey) => http.post(`${postPath(id)}/comments`, body, once(attemptKey)),
  removeComment: (id) => http.delete(`/comments/${id}`),
};
