import { createAllowances } from './core/allowances.js';
import { migrate, openDatabase } from './core/database.js';
import { createIdempotency } from './core/idempotency.js';
import { createLive } from './core/live.js';
import { createRates } from './core/rates.js';
import { startWorker } from './core/worker.js';
import { createAi } from './gateways/ai.js';
import { createApi } from './http/api.js';
import { serveSockets } from './http/sockets.js';
import { openDisk } from './media/disk.js';
import { assembleTopics, TOPICS } from './topics.js';

/**
 * Migrates the database and assembles one node: API, sockets and jobs. The entry point hands in
 * the outside world: `gateways` (`sms`, `push`, `ai`), the `clock` and the `log`.
 */
export const createServer = async ({ settings, gateways, clock, log, topics = TOPICS }) => {
  const { databaseUrl } = settings;
  await migrate(databaseUrl, log);
  const db = openDatabase(databaseUrl, log);

  const { parts, routes } = assembleTopics(topics, {
    settings,
    db,
    disk: await openDisk(settings),
    clock,
    log,
    sms: gateways.sms,
    push: gateways.push,
    ai: createAi({ gateway: gateways.ai, timeoutMs: settings.aiTimeoutMs, log }),
    live: createLive({ databaseUrl, db, log }),
    rates: createRates({ clock }),
    allowances: createAllowances({ db, clock }),
    idempotency: createIdempotency({ db, clock }),
  });
  const { tasks, schedule, events } = parts.handedIn;
  tasks.sweepLimits = () => Promise.all([parts.allowances.sweep(), parts.idempotency.sweep()]);
  schedule.sweepLimits = '40 * * * *';

  const api = await createApi(parts);
  for (const topicRoutes of routes) api.register(topicRoutes, parts);
  parts.live.io.attach(api.server);
  serveSockets(parts, events);
  api.addHook('preClose', async () => {
    // Closing the transport, not the socket, makes apps reconnect by themselves.
    parts.live.io.engine.close();
    // Or a connection whose request is in hand would be kept open long after its answer.
    api.server.keepAliveTimeout = 1;
  });

  let worker;
  return {
    api,
    parts,

    /** Starts jobs and listens. Gives the address. */
    start: async () => {
      worker = await startWorker({ databaseUrl, tasks, schedule, log });
      return api.listen({ host: settings.host, port: settings.port });
    },

    /** Finishes the requests and jobs in hand, then lets go of everything. */
    stop: async () => {
      await Promise.all([api.close(), worker?.stop()]);
      // Writes still under way have events to send.
      await db.close();
      await parts.live.close();
    },
  };
};
