import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createAiStandIn } from '../../dev/standIns/ai.js';
import { createPushStandIn } from '../../dev/standIns/push.js';
import { createSmsStandIn } from '../../dev/standIns/sms.js';

/**
 * The stand-ins behind loopback addresses, as an operator's gateways would be. `settings` names
 * them for the production entry. While `isDown` is set, each call gets a 503.
 */
export const startGateways = async () => {
  const [sms, push, ai] = [createSmsStandIn(), createPushStandIn(), createAiStandIn()];
  const gateways = { sms, push, ai, isDown: false };

  const answers = {
    '/sms': ({ phone, code }) => sms.sendCode(phone, code),
    '/push': async ({ action, userId, ...notice }) => ({
      token: await push[action](userId, notice),
    }),
    '/v1/chat/completions': async ({ messages, response_format: format }) => {
      const answer = await ai.complete(format.json_schema, JSON.parse(messages.at(-1).content));
      return { choices: [{ message: { role: 'assistant', content: JSON.stringify(answer) } }] };
    },
  };

  const server = createServer(async (request, response) => {
    try {
      const body = await json(request);
      gateways.lastCall = { body, headers: request.headers };
      if (gateways.isDown) throw new Error('Told to be down');
      response.end(JSON.stringify((await answers[request.url](body)) ?? {}));
    } catch {
      response.writeHead(503).end();
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return Object.assign(gateways, {
    settings: {
      SMS_URL: `${origin}/sms`,
      PUSH_URL: `${origin}/push`,
      AI_URL: `${origin}/v1/chat/completions`,
    },
    stop: () => server.close().closeAllConnections(),
  });
};
