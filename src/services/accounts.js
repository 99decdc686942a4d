import { http } from './http';

export const accountsApi = {
  requestCode: (body) => http.post('/auth/otp/request', body),
  verifyCode: (body) => http.post('/auth/otp/verify', body),
  signOut: (refreshToken) => http.post('/auth/logout', { refreshToken }),
  profile: () => http.get('/me'),
  editProfile: (changes) => http.patch('/me', changes),
};
