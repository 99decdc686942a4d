import { http, once } from './http';

const pathFor = (listingId) => `/listings/${listingId}/property-check`;

export const propertyChecksApi = {
  latest: (listingId) => http.get(pathFor(listingId)),
  submit: (listingId, body, attemptKey) => http.post(pathFor(listingId), body, once(attemptKey)),
};
