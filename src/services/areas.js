import { http } from './http';

export const areasApi = {
  search: async (params) => (await http.get('/areas/search', { params })).items,
  cities: async (params) => (await http.get('/areas/cities', { params })).items,
  nearest: (params) => http.get('/areas/nearest', { params }),
};
