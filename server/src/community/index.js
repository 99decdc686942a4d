import { personalCommunity } from './personal.js';
import { communityRoutes } from './routes.js';
import { createCommunity } from './service.js';

export const communityTopic = (parts) => {
  const { screened, ...service } = createCommunity(parts);
  const merged = (name) => Object.assign({}, ...screened.map(({ handedIn }) => handedIn[name]));
  return {
    service,
    routes: communityRoutes,
    personal: { community: personalCommunity(merged('onSuspend')) },
    tasks: merged('tasks'),
    flaggable: merged('flaggable'),
    onSuspend: merged('onSuspend'),
  };
};
