import HabitsScreen from '../screens/accounts/HabitsScreen';
import MeScreen from '../screens/accounts/MeScreen';
import MyDetailsScreen from '../screens/accounts/MyDetailsScreen';
import AgreementScreen from '../screens/agreements/AgreementScreen';
import AgreementsScreen from '../screens/agreements/AgreementsScreen';
import NewAgreementScreen from '../screens/agreements/NewAgreementScreen';
import BlockedScreen from '../screens/chat/BlockedScreen';
import ChatsScreen from '../screens/chat/ChatsScreen';
import ThreadScreen from '../screens/chat/ThreadScreen';
import CommunityPostScreen from '../screens/community/CommunityPostScreen';
import CommunityScreen from '../screens/community/CommunityScreen';
import NewPostScreen from '../screens/community/NewPostScreen';
import RentEstimatorScreen from '../screens/estimates/RentEstimatorScreen';
import FraudDisputeScreen from '../screens/fraud/FraudDisputeScreen';
import FraudSearchScreen from '../screens/fraud/FraudSearchScreen';
import MyFraudReportsScreen from '../screens/fraud/MyFraudReportsScreen';
import NewFraudReportScreen from '../screens/fraud/NewFraudReportScreen';
import PostScreen from '../screens/home/PostScreen';
import SearchScreen from '../screens/home/SearchScreen';
import EditItemScreen from '../screens/items/EditItemScreen';
import ItemScreen from '../screens/items/ItemScreen';
import MyItemsScreen from '../screens/items/MyItemsScreen';
import NewItemScreen from '../screens/items/NewItemScreen';
import KycScreen from '../screens/kyc/KycScreen';
import EditListingScreen from '../screens/listings/EditListingScreen';
import ListingScreen from '../screens/listings/ListingScreen';
import MyListingsScreen from '../screens/listings/MyListingsScreen';
import NewListingScreen from '../screens/listings/NewListingScreen';
import MaintenanceScreen from '../screens/maintenance/MaintenanceScreen';
import NewRequestScreen from '../screens/maintenance/NewRequestScreen';
import RequestScreen from '../screens/maintenance/RequestScreen';
import InboxScreen from '../screens/notifications/InboxScreen';
import DeletionScreen from '../screens/privacy/DeletionScreen';
import YourDataScreen from '../screens/privacy/YourDataScreen';
import PropertiesScreen from '../screens/properties/PropertiesScreen';
import PropertyScreen from '../screens/properties/PropertyScreen';
import PropertyCheckScreen from '../screens/propertyChecks/PropertyCheckScreen';
import AreaSafetyScreen from '../screens/safety/AreaSafetyScreen';
import NewSafetyReportScreen from '../screens/safety/NewSafetyReportScreen';
import SavedScreen from '../screens/saved/SavedScreen';
import SideBySideScreen from '../screens/saved/SideBySideScreen';
import MySearchesScreen from '../screens/searches/MySearchesScreen';
import SearchMatchesScreen from '../screens/searches/SearchMatchesScreen';

/** Every screen but Home, by its route's name. */
export const SCREENS = {
  Search: SearchScreen,
  Post: PostScreen,
  Chats: ChatsScreen,
  Profile: MeScreen,
  EditProfile: MyDetailsScreen,
  Habits: HabitsScreen,
  Agreements: AgreementsScreen,
  NewAgreement: NewAgreementScreen,
  Agreement: AgreementScreen,
  Thread: ThreadScreen,
  Blocked: BlockedScreen,
  Community: CommunityScreen,
  NewPost: NewPostScreen,
  CommunityPost: CommunityPostScreen,
  RentEstimator: RentEstimatorScreen,
  FraudSearch: FraudSearchScreen,
  NewFraudReport: NewFraudReportScreen,
  MyFraudReports: MyFraudReportsScreen,
  FraudDispute: FraudDisputeScreen,
  Item: ItemScreen,
  NewItem: NewItemScreen,
  EditItem: EditItemScreen,
  MyItems: MyItemsScreen,
  Kyc: KycScreen,
  Listing: ListingScreen,
  NewListing: NewListingScreen,
  EditListing: EditListingScreen,
  MyListings: MyListingsScreen,
  Maintenance: MaintenanceScreen,
  NewMaintenanceRequest: NewRequestScreen,
  MaintenanceRequest: RequestScreen,
  Notifications: InboxScreen,
  YourData: YourDataScreen,
  DeleteAccount: DeletionScreen,
  Properties: PropertiesScreen,
  Property: PropertyScreen,
  PropertyCheck: PropertyCheckScreen,
  AreaSafety: AreaSafetyScreen,
  NewSafetyReport: NewSafetyReportScreen,
  Saved: SavedScreen,
  SideBySide: SideBySideScreen,
  MySearches: MySearchesScreen,
  SearchMatches: SearchMatchesScreen,
};
