import { messageInput } from '../../../rules/chat.js';
import { createAlerts } from './alerts.js';
import { personalChat } from './personal.js';
import { reportedThread } from './reports.js';
import { chatRoutes } from './routes.js';
import { createChat } from './service.js';

export const chatTopic = (parts) => {
  const service = createChat(parts);
  return {
    service,
    routes: chatRoutes,
    personal: personalChat(parts),
    events: { 'message:send': { input: messageInput, handle: service.send } },
    tasks: { alertRecipient: createAlerts(parts) },
    flaggable: { thread: reportedThread },
    onBlock: service.announceBlock,
  };
};
