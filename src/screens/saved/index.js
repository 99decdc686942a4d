import SavedScreen from './SavedScreen';
import SideBySideScreen from './SideBySideScreen';

export const savedScreens = [
  { name: 'Saved', component: SavedScreen, path: 'saved' },
  { name: 'SideBySide', component: SideBySideScreen, path: 'compare/:ids' },
];
