import { http } from './http';

export const listingsApi = {
  fairRent: (id) => http.get(`/listings/${id}/fair-rent`),
};
