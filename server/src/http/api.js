import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import * as z from 'zod';
import { asRefusal, notFound, validated } from '../core/errors.js';
import { guardRoutes } from './access.js';
import { serveBrowserBuild } from './browserBuild.js';

const MAX_BODY_BYTES = 512 * 1024;
// Up to this size, zipping a reply in one call costs less than setting up a stream for it.
const PAGE_BYTES = 64 * 1024;

const idempotencyHeader = z.object({
  'idempotency-key': z.string().max(200, 'Keep the key to 200 characters.').optional(),
});

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Pakka', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  security: [{ bearer: [] }],
};

const sendRefusal = (error, request, reply) => {
  const refusal = asRefusal(error);
  if (refusal.status >= 500 && refusal !== error) request.log.error({ err: error }, 'failed');
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  reply.code(refusal.status).send(refusal.toJSON());
};

// Only what a route's reply schema lists leaves the server. It is compiled when first needed.
const replyWriter = ({ schema }) => {
  let compiled;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};

/** A Fastify instance with everything that routes share, and no topic's routes yet. */
export const createApi = async (parts) => {
  const { settings, log, db, idempotency } = parts;
  const api = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendRefusal,
  });

  api.setValidatorCompiler(({ schema }) => (input) => ({ value: validated(schema, input ?? {}) }));
  api.setSerializerCompiler(replyWriter);
  api.setErrorHandler(sendRefusal);
  api.decorateRequest('user', null);

  /** Answers 201 with what `create(tx)` gives, once for each Idempotency-Key. */
  api.decorateReply('created', function created(create) {
    const { user, url, headers } = this.request;
    const key = validated(idempotencyHeader, headers)['idempotency-key'];
    this.code(201);
    return idempotency.once({ userId: user.id, path: url.split('?')[0], key }, create);
  });

  api.decorateReply('emptyAfter', async function emptyAfter(work) {
    await work;
    return this.code(204).send();
  });

  // Built once. Fastify's plugin for it reads these settings anew on every request.
  const addSafetyHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  api.addHook('onRequest', (request, reply, done) =>
    addSafetyHeaders(request.raw, reply.raw, done),
  );
  if (settings.corsOrigins) {
    await api.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: 3600,
    });
  }
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: PAGE_BYTES,
  });
  await api.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });

  api.addHook('onRequest', guardRoutes(parts));
  api.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, res: reply, ms: Math.round(reply.elapsedTime) });
    done();
  });

  const open = { config: { access: 'open' } };
  api.get('/health', open, () => db.row({ text: 'select true as ok' }));
  api.get('/openapi.json', open, async () => api.swagger());

  if (settings.webDir) await api.register(serveBrowserBuild, { root: settings.webDir });
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });

  return api;
};
