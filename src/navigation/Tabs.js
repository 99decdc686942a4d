import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HomeScreen from '../screens/home/HomeScreen';
import LaterScreen from './LaterScreen';
import TabBar from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export const TABS = [
  { name: 'Home', component: HomeScreen, path: '', icon: 'home-variant' },
  { name: 'Search', path: 'search', icon: 'home-search' },
  { name: 'Post', title: 'Sell/Post', path: 'sell', icon: 'plus-circle' },
  { name: 'Chats', path: 'chats', icon: 'message-text' },
  { name: 'Profile', path: 'profile', icon: 'account-circle' },
];

const Tabs = () => (
  <Navigator
    backBehavior="history"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar tabs={TABS} {...props} />}
  >
    {TABS.map(({ name, component = LaterScreen }) => (
      <Screen key={name} name={name} component={component} />
    ))}
  </Navigator>
);

export default Tabs;
