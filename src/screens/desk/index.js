import LazyDeskScreen from './LazyDeskScreen';

export const deskScreens = [{ name: 'Desk', component: LazyDeskScreen, path: 'desk' }];
