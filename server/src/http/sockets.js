import { asRefusal, signedOut, validated } from '../core/errors.js';
import { roomOfUser } from '../core/live.js';
import { assertHasProfile, assertNotSuspended } from './access.js';

/**
 * Admits signed-in sockets and serves `events`: each is `{input, handle(user, input)}`, and is
 * acknowledged with what `handle` gives or with `{error}`. One socket's events run in order.
 */
export const serveSockets = ({ live, sessions, rates, log }, events) => {
  const refusalOf = (error) => {
    const refusal = asRefusal(error);
    if (refusal.status >= 500) log.error({ err: error }, 'socket event failed');
    return refusal.toJSON();
  };

  live.io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const user = typeof token === 'string' && (await sessions.identify(token));
      if (!user) throw signedOut();
      assertNotSuspended(user);
      assertHasProfile(user);
      socket.data.user = user;
      next();
    } catch (error) {
      const refusal = refusalOf(error);
      next(Object.assign(new Error(refusal.message), { data: refusal }));
    }
  });

  live.io.on('connection', (socket) => {
    const { user } = socket.data;
    let queue = Promise.resolve();
    socket.join(roomOfUser(user.id));

    const inTurn = (work) => {
      const turn = queue.then(work);
      queue = turn.catch(() => {});
      return turn;
    };

    for (const [name, { input, handle }] of Object.entries(events)) {
      socket.on(name, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
        const answer = await rates
          .count('socket', user.id)
          .then(() => inTurn(() => handle(user, validated(input, args[0] ?? {}))))
          .catch((error) => ({ error: refusalOf(error) }));
        acknowledge?.(answer);
      });
    }
  });
};
