import EditListingScreen from './EditListingScreen';
import ListingScreen from './ListingScreen';
import MyListingsScreen from './MyListingsScreen';
import NewListingScreen from './NewListingScreen';

export const listingScreens = [
  { name: 'Listing', component: ListingScreen, path: 'listing/:id' },
  { name: 'NewListing', component: NewListingScreen, path: 'new-listing' },
  { name: 'EditListing', component: EditListingScreen, path: 'listing/:id/edit' },
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
];
