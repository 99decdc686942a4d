import { http } from './http';

const EXPORT_TIMEOUT_MS = 60_000;

export const privacyApi = {
  exportData: () => http.get('/me/export', { timeout: EXPORT_TIMEOUT_MS }),
  deleteAccount: () => http.delete('/me'),
  grievanceContact: () => http.get('/grievance-contact'),
};
