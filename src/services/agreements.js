import { http, once } from './http';

// Longer than the server waits for the model.
const DRAFTING_TIMEOUT_MS = 35_000;

const pathOf = (id) => `/agreements/${encodeURIComponent(id)}`;

// A refusal comes as JSON even when a file was asked for.
const bytesOrRefusal = (data, headers) => {
  const bytes = new Uint8Array(data);
  const isJson = headers['content-type']?.includes('json');
  return isJson ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
};

export const agreementsApi = {
  draft: (terms) => http.post('/ai/agreement', terms, { timeout: DRAFTING_TIMEOUT_MS }),
  list: (params) => http.get('/agreements', { params }),
  read: (id) => http.get(pathOf(id)),
  create: (agreement, attemptKey) => http.post('/agreements', agreement, once(attemptKey)),
  edit: (id, changes) => http.patch(pathOf(id), changes),
  remove: (id) => http.delete(pathOf(id)),
  copy: (id, format) =>
    http.get(`${pathOf(id)}/${format}`, {
      responseType: 'arraybuffer',
      transformResponse: bytesOrRefusal,
    }),
};
