import PropertiesScreen from './PropertiesScreen';
import PropertyScreen from './PropertyScreen';

export const propertyScreens = [
  { name: 'Properties', component: PropertiesScreen, path: 'my-properties' },
  { name: 'Property', component: PropertyScreen, path: 'property/:id' },
];
