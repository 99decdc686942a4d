import { http, once } from './http';

export const kycApi = {
  state: () => http.get('/kyc'),
  submit: (body, attemptKey) => http.post('/kyc', body, once(attemptKey)),
};
