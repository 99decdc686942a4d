import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { PATHS } from '../../rules/links';
import { useParts } from '../context/parts';
import { useChatSync } from '../hooks/chatSync';
import { useLiveConnection } from '../hooks/live';
import { withdrawQuestion } from '../stores/confirmation';
import { useSession } from '../stores/session';
import { colors } from '../theme';
import LaterScreen, { useLaterScreens } from './LaterScreen';
import Tabs, { TABS } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.border, primary: colors.action },
};
// A phone goes on reporting the link that started the app, which was the last person's.
const AT_HOME = { routes: [{ name: 'Tabs' }] };
const TITLE = { formatter: () => 'Pakka' };

const ABOVE_TABS = Object.entries(PATHS).map(([name, path]) => ({
  name,
  path,
  component: LaterScreen,
}));

// These go into the paths of calls, where a link's "../me" would fetch some other record.
const parse = Object.fromEntries(
  ['id', 'ids', 'entryId', 'listingId', 'areaKey'].map((name) => [
    name,
    (value) => value.replace(/[^\w,]/g, '-'),
  ]),
);

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, { path, parse }]));

const RootNavigator = () => {
  const { apiUrl, staffScreens } = useParts();
  const screens = [...ABOVE_TABS, ...staffScreens];
  const startsAtHome = useSession((state) => state.startsAtHome);
  useLiveConnection();
  useChatSync();
  useLaterScreens();

  const linking = {
    prefixes: [createURL('/'), apiUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(screens) },
    },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={THEME}
      documentTitle={TITLE}
      initialState={startsAtHome ? AT_HOME : undefined}
      onStateChange={withdrawQuestion}
    >
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Tabs" component={Tabs} />
        {screens.map(({ name, component }) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
