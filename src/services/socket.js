import { io } from 'socket.io-client';
import { useSession } from '../stores/session';
import { renewTokens } from './http';

const RETRY_MS = 3000;

/** The one socket for a signed-in person. It keeps itself connected until `close()`. */
export const openSocket = (apiUrl) => {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    // A function, so that each attempt sends the newest token.
    auth: (send) => send({ token: useSession.getState().accessToken }),
  });
  let isWanted = true;
  let retry;

  const connectAfter = (ms) => {
    if (isWanted) retry = setTimeout(() => socket.connect(), ms);
  };

  // The client retries network failures itself, but stops once the server has turned it away.
  socket.on('connect_error', async (error) => {
    if (socket.active) return;
    const isRenewed =
      error.data?.code === 'signed_out' &&
      (await renewTokens().then(
        () => true,
        () => false,
      ));
    connectAfter(isRenewed ? 0 : RETRY_MS);
  });
  socket.on('disconnect', () => socket.active || connectAfter(0));

  return {
    socket,
    close: () => {
      isWanted = false;
      clearTimeout(retry);
      socket.disconnect();
    },
  };
};
