import DeletionScreen from './DeletionScreen';
import YourDataScreen from './YourDataScreen';

export const privacyScreens = [
  { name: 'YourData', component: YourDataScreen, path: 'privacy' },
  { name: 'DeleteAccount', component: DeletionScreen, path: 'delete-account' },
];
