import MySearchesScreen from './MySearchesScreen';
import SearchMatchesScreen from './SearchMatchesScreen';

export const searchScreens = [
  { name: 'MySearches', component: MySearchesScreen, path: 'my-searches' },
  { name: 'SearchMatches', component: SearchMatchesScreen, path: 'my-searches/:id' },
];
