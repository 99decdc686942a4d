import { http } from './http';

const UPLOAD_TIMEOUT_MS = 120_000;

const toDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const mediaApi = {
  upload: async (file, purpose, onProgress) => {
    const form = new FormData();
    form.append('file', file);
    const { url } = await http.post('/media', form, {
      params: { purpose },
      // Without this, axios on Android labels the form as URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
      adapter: 'xhr',
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return url;
  },

  /** A private picture as a data: address, so that no image cache keeps it on the device. */
  readPrivate: async (url) => toDataUri(await http.get(url, { responseType: 'blob' })),
};
