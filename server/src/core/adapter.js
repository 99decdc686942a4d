import { createAdapter } from '@socket.io/postgres-adapter';
import { openPool } from './database.js';

const NEVER = new Promise(() => {});

/** Socket.IO's PostgreSQL adapter. `onListening` is called each time that it has to reconnect. */
export const openAdapter = ({ databaseUrl, log, onListening }) => {
  const pool = openPool(databaseUrl, log, { max: 3 });
  let isWanted = true;
  let isClosed = false;
  let wasLost = false;
  let letGo;
  let latest;

  // The adapter never gives back a listener that dropped, and asks for two more if it dropped
  // during LISTEN. So it is lent one at a time, which is taken back here.
  const connect = async () => {
    if (!isWanted || isClosed) return NEVER;
    isWanted = false;
    const client = await pool.connect().catch((error) => {
      isWanted = wasLost = true;
      if (isClosed) return NEVER;
      throw error;
    });
    const { release } = client;
    client.release = () => {};
    letGo = () => {
      letGo = undefined;
      isWanted = wasLost = true;
      release(true);
    };
    if (isClosed) return letGo() ?? NEVER;
    client.once('end', () => letGo?.());
    if (wasLost) onListening();
    return client;
  };

  return {
    adapter: createAdapter(
      { connect, query: (...statement) => (latest = pool.query(...statement)) },
      { errorHandler: (err) => log.warn({ err }, 'live event not shared') },
    ),
    /** Resolves once the adapter's latest statement is over, however it ended. */
    flushed: () => Promise.allSettled([latest]),
    close: () => {
      isClosed = true;
      letGo?.();
      return pool.end();
    },
  };
};
