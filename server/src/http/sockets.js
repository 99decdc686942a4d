import { asRefusal, notFound, signedOut, validated } from '../core/errors.js';
import { roomOfUser } from '../core/live.js';
import { assertHasProfile, assertNotSuspended } from './access.js';
import { addressReader, networkOf } from './addresses.js';
import { openCrowd } from './crowds.js';

const admitSockets = ({ live: { io }, sessions, rates, settings }, refusalOf) => {
  const addressOf = addressReader(settings.trustProxy);
  const countAddress = (request) => rates.count('open', networkOf(addressOf(request)));
  const crowd = openCrowd('sockets');

  io.engine.use((request, response, next) => {
    rates.count('connect', networkOf(addressOf(request))).then(() => next(), next);
  });

  const admit = async (socket) => {
    const { token } = socket.handshake.auth;
    const user = typeof token === 'string' && (await sessions.identify(token));
    await (user ? rates.count('read', user.id) : countAddress(socket.request));
    if (!user || socket.conn.readyState !== 'open') throw signedOut();
    assertNotSuspended(user);
    assertHasProfile(user);
    socket.conn.once('close', crowd.join(user.id));
    socket.data.user = user;
  };

  io.use((socket, next) =>
    admit(socket).then(next, (error) => {
      const refusal = refusalOf(error);
      next(Object.assign(new Error(refusal.message), { data: refusal }));
    }),
  );
};

/**
 * Admits signed-in sockets and serves `events`: each is `{input, handle(user, input)}`, and is
 * acknowledged with what `handle` gives or with `{error}`. One socket's events run in order.
 */
export const serveSockets = (parts, events) => {
  const { live, rates, log } = parts;
  const refusalOf = (error) => {
    const refusal = asRefusal(error);
    if (refusal.status >= 500 && refusal !== error) log.error({ err: error }, 'socket failed');
    return refusal.toJSON();
  };
  admitSockets(parts, refusalOf);

  live.io.on('connection', (socket) => {
    const { user } = socket.data;
    let queue = Promise.resolve();
    socket.join(roomOfUser(user.id));

    const inTurn = (handle, input) => {
      const turn = queue.then(() => handle(user, input));
      queue = turn.catch(() => {});
      return turn;
    };

    socket.onAny(async (name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      const answer = await rates
        .count('socket', user.id)
        .then(() => {
          if (!Object.hasOwn(events, name)) throw notFound('event');
          // Only what the schema keeps stays in memory while the event waits.
          const [payload] = args.splice(0);
          return inTurn(events[name].handle, validated(events[name].input, payload ?? {}));
        })
        .catch((error) => ({ error: refusalOf(error) }));
      acknowledge?.(answer);
    });
  });
};
