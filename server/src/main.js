import { batchedOutput, createLog } from './core/log.js';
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
    clock: { now: () => new Date() },
    log: createLog(settings.logLevel, batchedOutput()),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
  await server.start();
} catch (error) {
  console.error(`Pakka could not start: ${error.message || error.code}`);
  process.exit(1);
}
