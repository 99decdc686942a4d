import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../src/App';
// Compiled now, and not while the first test waits for them.
import '../../../src/navigation/screens';
import { phoneParts } from '../../../src/platform/phone';
import { queryClient } from '../../../src/services/queryCache';
import { session } from '../../../src/services/session';
import { useSession } from '../../../src/stores/session';
import { wordsOnScreen } from './nativeFaults';

configure({ asyncUtilTimeout: 15_000 });

const { tokenVault } = phoneParts;

const networkListeners = new Set();
let network;

NetInfo.addEventListener.mockImplementation((listener) => {
  networkListeners.add(listener);
  listener(network);
  return () => networkListeners.delete(listener);
});

export const setNetwork = (isConnected) => {
  network = { isConnected, isInternetReachable: null };
  networkListeners.forEach((listener) => listener(network));
};
setNetwork(true);

export const loaded = () =>
  waitFor(() => {
    expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
    expect(screen.queryAllByText(/\w/).length).toBeGreaterThan(0);
  });

/** Starts the app as a link to `path` would, with `signIn` in the keychain if one is given. */
export const launch = async (apiUrl, { signIn, path = '' } = {}) => {
  if (signIn) await tokenVault.read().then(() => tokenVault.write(signIn));
  Linking.getInitialURL.mockResolvedValue(`pakka://${path}`);
  useSession.setState(useSession.getInitialState());
  render(<App parts={{ ...phoneParts, apiUrl }} />);
  await loaded();
};

export const uninstall = async () => {
  await cleanupAsync();
  if (useSession.getState().userId) await session.forget();
  await AsyncStorage.clear();
  setNetwork(true);
};

export const storedValues = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

/** Ends the app, and leaves only what it had written to the device. */
export const kill = async () => {
  const [values, signIn] = await Promise.all([storedValues(), tokenVault.read()]);
  await uninstall();
  await AsyncStorage.multiSet(values);
  await tokenVault.write(signIn);
};

const named = (name) => [
  ...screen.queryAllByText(name),
  ...screen.queryAllByDisplayValue(name),
  ...screen.queryAllByLabelText(name),
];

/** The topmost text, typed value or label of that name, once there is one. */
export const see = (name) =>
  waitFor(
    () => {
      const found = named(name).at(-1);
      expect(found).toBeDefined();
      return found;
    },
    { onTimeout: () => new Error(`${name} never showed among: ${wordsOnScreen()}`) },
  );

export const tap = async (name) => fireEvent.press(await see(name));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
