import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import { AppState } from 'react-native';
import { useSocket } from '../../../src/hooks/live';
import { tokenVault } from '../../../src/platform/phone/tokenVault';
import { http } from '../../../src/services/http';
import { outbox } from '../../../src/stores/outbox';
import { useSession } from '../../../src/stores/session';
import { kill, loaded, see, setNetwork, storedValues, tap, type } from '../support/device';

const connected = async () => {
  await waitFor(() => expect(useSocket.getState().connected).toBe(true));
  await loaded();
};

const stored = (name, text) =>
  waitFor(async () => {
    const [, value] = (await storedValues()).find(([key]) => key.endsWith(`/${name}`));
    expect(value).toContain(text);
  });

export const describeNetwork = (stage) => {
  const { adapter } = http.defaults;
  afterEach(() => Object.assign(http.defaults, { adapter }));

  /** Gives the list of paths that are called. The one that `isDown` gets a 503. */
  const watchCalls = ({ isDown } = {}) => {
    const paths = [];
    http.defaults.adapter = async (config) => {
      paths.push(config.url);
      if (config.url !== isDown) return getAdapter(adapter, config)(config);
      throw new AxiosError('Down', AxiosError.ERR_BAD_RESPONSE, config, null, { status: 503 });
    };
    return paths;
  };

  const openAndExpire = async () => {
    const signIn = await stage.server.ask('newMember');
    await stage.open('sell', signIn);
    await connected();
    act(() => useSession.setState({ accessToken: 'expired' }));
    return signIn;
  };

  test('five calls that get 401 together make one refresh, which the keychain keeps', async () => {
    const { userId, refreshToken } = await openAndExpire();
    const paths = watchCalls();
    const replies = await act(() => Promise.all(Array.from({ length: 5 }, () => http.get('/me'))));

    expect(replies.map(({ id }) => id)).toEqual(Array(5).fill(userId));
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
    const kept = await tokenVault.read();
    expect(kept.refreshToken).not.toBe(refreshToken);
    expect(useSession.getState()).toMatchObject({ ...kept, userId });
  });

  test('a 5xx on refreshing signs nobody out, and a refusal does', async () => {
    const signIn = await openAndExpire();
    const failedCall = () => act(() => http.get('/me').catch(({ status }) => status));
    watchCalls({ isDown: '/auth/refresh' });
    expect(await failedCall()).toBe(503);
    expect(await tokenVault.read()).toEqual(signIn);
    await see('Rent out a home');

    watchCalls();
    await act(() => http.post('/auth/logout', { refreshToken: signIn.refreshToken }));
    expect(await failedCall()).toBe(401);
    await see('Sign in or join');
    expect(await tokenVault.read()).toBeNull();
  });

  test('a socket that is turned away renews its token and returns, by WebSocket alone', async () => {
    await openAndExpire();
    const paths = watchCalls();
    const socket = useSocket.getState();
    act(() => void socket.disconnect().connect());
    await connected();
    expect(paths[0]).toBe('/auth/refresh');
    expect(socket.io.engine.transports).toEqual(['websocket']);
  });

  test('the app starts offline still signed in, with its lists', async () => {
    await stage.open('my-items');
    await stored('cache', 'Teak table');
    await kill();

    setNetwork(false);
    const paths = watchCalls();
    await stage.open('my-items', null);
    await see(/Teak table/);
    await see('Offline');
    expect(paths).toEqual([]);
  });

  test('messages written offline outlive the app, then go once and in order', async () => {
    const { id } = stage.town.thread;
    const texts = ['Is Sunday fine?', 'Around eleven?'];
    await stage.open(`chat/${id}`);
    await connected();
    act(() => setNetwork(false));
    for (const text of texts) {
      await type('Message', text);
      await tap('Send');
    }
    await stored('outbox', texts[1]);
    await kill();

    await stage.open('sell', null);
    await waitFor(() => expect(outbox.entries()).toEqual([]));
    const { items } = await act(() => http.get(`/threads/${id}/messages?afterSeq=1`));
    expect(items.map(({ text }) => text)).toEqual(texts);
  });

  test('an unknown network is not offline, and reachability is asked of our own server', async () => {
    setNetwork(null);
    await stage.open('my-items');
    await see(/Teak table/);
    expect(screen.queryByText('Offline')).toBeNull();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${stage.server.url}/health`);
  });

  test('a change that is made offline fails aloud, and does not wait', async () => {
    await stage.open('blocked');
    await see(/Bala/);
    act(() => setNetwork(false));
    http.defaults.adapter = (config) => Promise.reject(new AxiosError('Offline', null, config));
    await tap(/^Unblock/);
    await see(/Couldn't reach Pakka/);
  });

  test('queries hear when the app leaves the front and returns', async () => {
    await stage.open('', null);
    const focusWhen = (state) => {
      for (const [event, listener] of AppState.addEventListener.mock.calls)
        if (event === 'change') act(() => listener(state));
      return focusManager.isFocused();
    };
    expect(['background', 'active'].map(focusWhen)).toEqual([false, true]);
  });
};
