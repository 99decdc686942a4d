import { listingView } from '../../components/listings/listingView';
import OwnList from '../../components/publishing/OwnList';

const MyListingsScreen = ({ navigation }) => (
  <OwnList
    view={listingView}
    title="My listings"
    empty={{
      icon: 'home-plus-outline',
      title: 'No listings yet',
      message: 'Rent out a home or find a flatmate, with no broker and no fee.',
      action: {
        title: 'Post a listing',
        onPress: () => navigation.popTo('Tabs', { screen: 'Post' }),
      },
    }}
  />
);

export default MyListingsScreen;
