import { closeDeviceData, eraseOthersData, openDeviceData } from '../stores/device';
import { SIGNED_OUT, useSession } from '../stores/session';
import { accountsApi } from './accounts';
import { http, listenForTokens } from './http';
import { watchNetwork } from './network';
import { ME, queryClient, restoreCache } from './queryCache';

let vault;
let addressBar;
let stopStoringCache;

const enter = async (signIn, user) => {
  await openDeviceData(signIn.userId);
  stopStoringCache = await restoreCache();
  if (user) queryClient.setQueryData(ME, user);
  useSession.setState({ ...signIn, isReady: true });
};

/** Leaves the device's drafts and outbox in place, for when the same person signs in again. */
const leave = async () => {
  useSession.setState(SIGNED_OUT);
  stopStoringCache();
  closeDeviceData();
  queryClient.clear();
  await vault.clear();
};

const keepTokens = (tokens) => {
  useSession.setState(tokens);
  return vault.write({ ...tokens, userId: useSession.getState().userId });
};

export const session = {
  /** Picks up where the last run stopped. It needs no network. */
  resume: async ({ apiUrl, ...parts }) => {
    ({ tokenVault: vault, addressBar } = parts);
    http.defaults.baseURL = apiUrl;
    listenForTokens({ onRenewed: keepTokens, onExpired: leave });
    watchNetwork(apiUrl);

    // A keychain that cannot be read, as after a restore from backup, means signing in again.
    const signIn = await vault.read().catch(() => null);
    if (signIn) await enter(signIn);
    else useSession.setState(SIGNED_OUT);
  },

  signIn: async (phoneAndCode) => {
    const { user, ...tokens } = await accountsApi.verifyCode(phoneAndCode);
    const signIn = { ...tokens, userId: user.id };
    await vault.write(signIn);
    await enter(signIn, user);
  },

  signOut: async () => {
    // Offline the server is not told, but the device still forgets its tokens.
    accountsApi.signOut(useSession.getState().refreshToken).catch(() => {});
    await session.forget();
  },

  /** Leaves nothing of the person on this device, not even the screen that they were on. */
  forget: async () => {
    addressBar?.clear();
    useSession.setState({ startsAtHome: true });
    await leave();
    await eraseOthersData();
  },
};
