import ListingForm from '../../components/listings/ListingForm';
import { listingView } from '../../components/listings/listingView';
import EditPage from '../../components/publishing/EditPage';

const EditListingScreen = ({ route }) => (
  <EditPage view={listingView} id={route.params.id}>
    {(listing) => <ListingForm listing={listing} />}
  </EditPage>
);

export default EditListingScreen;
