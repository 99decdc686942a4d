import PropertyCheckScreen from './PropertyCheckScreen';

export const propertyCheckScreens = [
  { name: 'PropertyCheck', component: PropertyCheckScreen, path: 'listing/:id/verify' },
];
