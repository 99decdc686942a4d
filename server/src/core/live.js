import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

export const roomOfUser = (userId) => `user:${userId}`;

/** Events for open apps and for other nodes. They are hints: PostgreSQL holds the truth. */
export const createLive = ({ pool, log }) => {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: createAdapter(pool, {
      errorHandler: (err) => log.warn({ err }, 'live event not shared'),
    }),
  });

  return {
    io,
    toUser: (userId, event, payload) => io.to(roomOfUser(userId)).emit(event, payload),
  };
};
