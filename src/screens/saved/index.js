import SavedScreen from './SavedScreen';

export const savedScreens = [{ name: 'Saved', component: SavedScreen, path: 'saved' }];
