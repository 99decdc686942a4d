import { deskRoutes } from './routes.js';
import { createDesk } from './service.js';

export const deskTopic = (parts) => ({ service: createDesk(parts), routes: deskRoutes });
