import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import ListingCard from '../../components/listings/ListingCard';
import { useSavedListings } from '../../hooks/saved';

const SavedScreen = ({ navigation }) => (
  <Screen title="Saved listings">
    <PagedList
      query={useSavedListings()}
      renderRow={(listing) => <ListingCard listing={listing} />}
      empty={{
        icon: 'heart-outline',
        title: 'Nothing saved yet',
        message: 'Tap the heart on a listing to keep it here.',
        action: {
          title: 'Search homes',
          onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
        },
      }}
    />
  </Screen>
);

export default SavedScreen;
