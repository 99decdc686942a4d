import { personalCommunity } from './personal.js';
import { communityRoutes } from './routes.js';
import { createCommunity } from './service.js';

export const communityTopic = (parts) => {
  const { handedIn, ...service } = createCommunity(parts);
  const [posts, comments] = handedIn;
  const onSuspend = async (tx, change) => {
    await posts.onSuspend(tx, change);
    await comments.onSuspend(tx, change);
  };
  return {
    service,
    routes: communityRoutes,
    personal: personalCommunity(onSuspend),
    tasks: { ...posts.tasks, ...comments.tasks },
    flaggable: { ...posts.flaggable, ...comments.flaggable },
    onSuspend,
  };
};
