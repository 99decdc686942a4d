import InboxScreen from './InboxScreen';

export const notificationScreens = [
  { name: 'Notifications', component: InboxScreen, path: 'notifications' },
];
