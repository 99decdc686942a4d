import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query when the device is online and the app in front. Alone it hears only browsers. */
export const watchNetwork = (apiUrl) => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  // `isConnected` is null while unknown, which must not count as offline.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watch.remove();
  });
};
