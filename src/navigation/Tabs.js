import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MeScreen from '../screens/accounts/MeScreen';
import ChatsScreen from '../screens/chat/ChatsScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PostScreen from '../screens/home/PostScreen';
import SearchScreen from '../screens/home/SearchScreen';
import TabBar from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export const TABS = [
  { name: 'Home', component: HomeScreen, path: '', icon: 'home-variant' },
  { name: 'Search', component: SearchScreen, path: 'search', icon: 'home-search' },
  { name: 'Post', title: 'Sell/Post', component: PostScreen, path: 'sell', icon: 'plus-circle' },
  { name: 'Chats', component: ChatsScreen, path: 'chats', icon: 'message-text' },
  { name: 'Profile', component: MeScreen, path: 'profile', icon: 'account-circle' },
];

const Tabs = () => (
  <Navigator
    backBehavior="history"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar tabs={TABS} {...props} />}
  >
    {TABS.map(({ name, component }) => (
      <Screen key={name} name={name} component={component} />
    ))}
  </Navigator>
);

export default Tabs;
