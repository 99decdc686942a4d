import { personalMedia } from './personal.js';
import { mediaRoutes } from './routes.js';
import { createMedia } from './service.js';

export const mediaTopic = (parts) => {
  const service = createMedia(parts);
  return {
    service,
    routes: mediaRoutes,
    personal: personalMedia,
    tasks: { sweepMedia: service.sweep },
    schedule: { sweepMedia: '30 * * * *' },
  };
};
