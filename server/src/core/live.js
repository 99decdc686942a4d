import { EventEmitter } from 'node:events';
import { Server } from 'socket.io';
import { openAdapter } from './adapter.js';
import { createIncoming, createOutgoing } from './relay.js';

export const roomOfUser = (userId) => `user:${userId}`;

// One fault shows in several ways within this time, and should cost one recovery.
const SETTLE_MS = 1000;
const RESYNCS_A_SECOND = 500;

/** Events for open apps and for other nodes. They are hints: PostgreSQL holds the truth. */
export const createLive = ({ databaseUrl, db, log }) => {
  const heard = new EventEmitter();
  const rechecks = [];
  let recovery;
  let isClosed = false;

  // Apps are told last, once the rechecks have shown that the database can answer them.
  const recover = async () => {
    recovery = undefined;
    try {
      for (const recheck of rechecks) await recheck();
    } catch (err) {
      log.warn({ err }, 'could not catch up on missed events yet');
      return onMissed();
    }
    log.info({ sockets: io.sockets.sockets.size }, 'asking apps to catch up');
    [...io.sockets.sockets.values()].forEach((socket, index) => {
      setTimeout(() => socket.emit('resync'), (index * 1000) / RESYNCS_A_SECOND).unref();
    });
  };
  const onMissed = () => {
    if (!isClosed) recovery ??= setTimeout(recover, SETTLE_MS);
  };

  const postgres = openAdapter({ databaseUrl, log, onListening: onMissed });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: postgres.adapter,
  });

  const deliver = (event) => heard.emit(...event);
  const incoming = createIncoming({ deliver, onMissed });
  const outgoing = createOutgoing((batch) => {
    io.serverSideEmit('batch', batch);
    return postgres.flushed();
  });
  io.on('batch', incoming.receive);

  const toNodes = (...event) => {
    deliver(event);
    outgoing.add(event);
  };
  const toUsers = (userIds, event, payload) => toNodes('users', userIds, event, payload);
  heard.on('users', (userIds, ...event) => io.local.to(userIds.map(roomOfUser)).emit(...event));

  // The write may have been committed all the same, and then its event was never made.
  db.onCutOff(() => toNodes('missed'));
  heard.on('missed', onMissed);

  return {
    io,
    toUsers,
    toUser: (userId, event, payload) => toUsers([userId], event, payload),

    /** `toNodes(name, payload)` reaches `on(name, listener)` on every node, and on this one at once. */
    toNodes,
    on: (name, listener) => heard.on(name, listener),

    /** Runs `recheck` whenever this node may have missed an event, and again until it succeeds. */
    afterMissing: (recheck) => rechecks.push(recheck),

    close: async () => {
      isClosed = true;
      clearTimeout(recovery);
      io.sockets.off('batch', incoming.receive);
      incoming.close();
      outgoing.close();
      await io.close();
      await postgres.close();
    },
  };
};
