import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import * as z from 'zod';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { notFound, validated } from '../core/errors.js';
import { guardRoutes } from './access.js';
import { limitBodies, MAX_BODY_BYTES } from './bodies.js';
import { serveBrowserBuild } from './browserBuild.js';
import { joinUntilAnswered, openCrowd } from './crowds.js';
import { addSafetyHeaders } from './headers.js';
import { DOCUMENT } from './openapi.js';
import { refuseConnection, sendRefusal } from './refusals.js';

const PATIENCE = {
  // Longer than the app itself waits for an upload.
  requestTimeout: 2.5 * MINUTE,
  connectionTimeout: 3 * MINUTE,
  http: { headersTimeout: 20 * SECOND, connectionsCheckingInterval: SECOND },
};

// Up to this size, zipping a reply in one call costs less than setting up a stream for it.
const PAGE_BYTES = 64 * 1024;

const idempotencyHeader = z.object({
  'idempotency-key': z.string().max(200, 'Keep the key to 200 characters.').optional(),
});

// A schema is compiled when first needed.
const inputReader = ({ schema }) => {
  let compiled;
  return (input) => ({ value: validated((compiled ??= z.compile(schema)), input ?? {}) });
};

// Only what a route's reply schema lists leaves the server.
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
    frameworkErrors: (error, request, reply) =>
      addSafetyHeaders(request, reply, () => sendRefusal(error, request, reply)),
    clientErrorHandler: refuseConnection,
    ...PATIENCE,
  });

  api.setValidatorCompiler(inputReader);
  api.setSerializerCompiler(replyWriter);
  api.setErrorHandler(sendRefusal);
  api.decorateRequest('user', null);

  /** Answers 201 with what `create(tx, await prepare?.())` gives, once for each Idempotency-Key. */
  api.decorateReply('created', function created(create, prepare) {
    const { user, url, headers } = this.request;
    const key = validated(idempotencyHeader, headers)['idempotency-key'];
    this.code(201);
    return idempotency.once({ userId: user.id, path: url.split('?')[0], key }, create, prepare);
  });

  api.decorateReply('emptyAfter', async function emptyAfter(work) {
    await work;
    return this.code(204).send();
  });

  /** Answers with what `make()` gives, when it is too large for a node to make several at once. */
  const documents = openCrowd('documents');
  api.decorateReply('inTurn', function inTurn(make) {
    return joinUntilAnswered(documents, this)(make);
  });

  limitBodies(api);
  api.addHook('onRequest', addSafetyHeaders);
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
  await api.register(swagger, DOCUMENT);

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
