import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { createLog } from './core/log.js';
import { createAiGateway } from './gateways/ai.js';
import { createPushGateway } from './gateways/push.js';
import { createSmsGateway } from './gateways/sms.js';
import { createServer } from './server.js';
import { readSettings } from './settings.js';

try {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    gateways: {
      sms: createSmsGateway(settings.sms),
      push: createPushGateway(settings.push),
      ai: settings.ai && createAiGateway(settings.ai),
    },
    disk: new Disk(new FSDriver({ location: settings.mediaDir, visibility: 'private' })),
    clock: { now: () => new Date() },
    log: createLog('info'),
  });
  await server.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
} catch (error) {
  console.error(`Pakka could not start: ${error.message || error.code}`);
  process.exit(1);
}
