import { accountScreens } from '../screens/accounts';
import { agreementScreens } from '../screens/agreements';
import { chatScreens } from '../screens/chat';
import { communityScreens } from '../screens/community';
import { estimateScreens } from '../screens/estimates';
import { fraudScreens } from '../screens/fraud';
import { itemScreens } from '../screens/items';
import { kycScreens } from '../screens/kyc';
import { listingScreens } from '../screens/listings';
import { maintenanceScreens } from '../screens/maintenance';
import { notificationScreens } from '../screens/notifications';
import { propertyScreens } from '../screens/properties';
import { privacyScreens } from '../screens/privacy';
import { propertyCheckScreens } from '../screens/propertyChecks';
import { searchScreens } from '../screens/searches';
import { safetyScreens } from '../screens/safety';
import { savedScreens } from '../screens/saved';

/** Every screen above the tabs, each as `{name, component, path}`. The path is its deep link. */
export const SCREENS = [
  accountScreens,
  agreementScreens,
  chatScreens,
  communityScreens,
  estimateScreens,
  fraudScreens,
  itemScreens,
  kycScreens,
  listingScreens,
  maintenanceScreens,
  notificationScreens,
  propertyScreens,
  privacyScreens,
  propertyCheckScreens,
  searchScreens,
  safetyScreens,
  savedScreens,
].flat();
