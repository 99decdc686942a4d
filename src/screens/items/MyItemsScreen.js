import { itemView } from '../../components/items/itemView';
import OwnList from '../../components/publishing/OwnList';

const EMPTY = {
  icon: 'sofa-outline',
  title: 'Nothing for sale yet',
  message: 'Moving out, or making room? Sell what you no longer need to people nearby.',
};

const MyItemsScreen = ({ navigation }) => {
  const action = { title: 'Sell an item', onPress: () => navigation.navigate('NewItem') };
  return <OwnList view={itemView} title="My items" empty={{ ...EMPTY, action }} />;
};

export default MyItemsScreen;
