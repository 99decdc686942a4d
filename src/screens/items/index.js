import EditItemScreen from './EditItemScreen';
import ItemScreen from './ItemScreen';
import MyItemsScreen from './MyItemsScreen';
import NewItemScreen from './NewItemScreen';

export const itemScreens = [
  { name: 'Item', component: ItemScreen, path: 'item/:id' },
  { name: 'NewItem', component: NewItemScreen, path: 'new-item' },
  { name: 'EditItem', component: EditItemScreen, path: 'item/:id/edit' },
  { name: 'MyItems', component: MyItemsScreen, path: 'my-items' },
];
