import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import ListingForm from '../../components/listings/ListingForm';
import { useListing } from '../../hooks/listings';

const EditListingScreen = ({ route }) => (
  <Screen title="Edit listing">
    <Scroller>
      <QueryView query={useListing(route.params.id)}>
        {(listing) => <ListingForm listing={listing} />}
      </QueryView>
    </Scroller>
  </Screen>
);

export default EditListingScreen;
