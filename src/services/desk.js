import { http, once } from './http';

export const deskApi = {
  queue: (params) => http.get('/moderation/cases', { params }),
  counts: () => http.get('/moderation/counts'),
  readCase: (id) => http.get(`/moderation/cases/${id}`),
  claim: (id) => http.put(`/moderation/cases/${id}/claim`),
  claimNext: (body) => http.post('/moderation/cases/next', body),
  decide: (id, verdict) => http.post(`/moderation/cases/${id}/decision`, verdict),

  findPeople: (params) => http.get('/moderation/people', { params }),
  dossier: (id) => http.get(`/moderation/people/${id}`),
  /** `action` is `suspend` or `restore`. */
  changeStanding: (id, action, body) => http.post(`/moderation/people/${id}/${action}`, body),

  audit: (params) => http.get('/moderation/audit', { params }),

  ads: (params) => http.get('/moderation/ads', { params }),
  createAd: (ad, attemptKey) => http.post('/moderation/ads', ad, once(attemptKey)),
  editAd: (id, changes) => http.patch(`/moderation/ads/${id}`, changes),
  removeAd: (id) => http.delete(`/moderation/ads/${id}`),
};
