import BlockedScreen from './BlockedScreen';
import ThreadScreen from './ThreadScreen';

export const chatScreens = [
  { name: 'Thread', component: ThreadScreen, path: 'chat/:id' },
  { name: 'Blocked', component: BlockedScreen, path: 'blocked' },
];
