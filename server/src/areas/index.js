import { areaRoutes } from './routes.js';

export const areasTopic = () => ({ routes: areaRoutes });
