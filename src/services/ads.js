import { http } from './http';

export const adsApi = {
  live: async () => (await http.get('/ads')).items,
};
