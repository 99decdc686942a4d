import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

// The splash stays while the fonts and the sign-in are read, until there is a screen to show.
SplashScreen.preventAutoHideAsync();

const PhoneRoot = ({ children }) => (
  <GestureHandlerRootView onLayout={SplashScreen.hide}>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

export default PhoneRoot;
