import { createLog } from '../server/src/core/log.js';
import { createServer } from '../server/src/server.js';
import { createDatabaseIfMissing } from './database.js';
import { devRoutes } from './routes.js';
import { createAiStandIn } from './standIns/ai.js';
import { createMovableClock } from './standIns/clock.js';
import { createPushStandIn } from './standIns/push.js';
import { createSmsStandIn } from './standIns/sms.js';

/** The real server with stand-ins handed in, and the routes that steer them. Not yet started. */
export const createDevServer = async ({ log = createLog('warn'), ...settings }) => {
  await createDatabaseIfMissing(settings.databaseUrl);
  const gateways = { sms: createSmsStandIn(), push: createPushStandIn(), ai: createAiStandIn() };
  const clock = createMovableClock();

  const server = await createServer({
    settings: {
      host: '127.0.0.1',
      secret: 'for development only',
      aiTimeoutMs: 5000,
      grievanceContact: 'Kavita Joshi, Grievance Officer, grievance@pakka.example',
      ...settings,
    },
    gateways,
    clock,
    log,
  });
  const standIns = { ...gateways, clock };
  server.api.register(devRoutes, { standIns, parts: server.parts });
  return { ...server, standIns };
};
