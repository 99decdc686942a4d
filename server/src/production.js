import { batchedOutput, createLog } from './core/log.js';
import { createAiGateway } from './gateways/ai.js';
import { createPushGateway } from './gateways/push.js';
import { createSmsGateway } from './gateways/sms.js';
import { createServer } from './server.js';
import { readSettings } from './settings.js';

/** Starts a node from the environment's settings, with the real gateways and clock. */
export const startProduction = async (topics) => {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    topics,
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
};
