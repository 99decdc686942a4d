import { http } from './http';

export const flagsApi = {
  raise: (body) => http.post('/flags', body),
};
