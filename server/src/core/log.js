import pino from 'pino';

// Addresses, bodies and an error's details can hold a phone, a code or a token, so none is logged.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: ({ name, code, stack }) => ({ name, code, stack }),
};

export const createLog = (level, destination) => pino({ level, serializers }, destination);

/** Standard output, written in batches, since a write for each request costs more than its line. */
export const batchedOutput = () => pino.destination({ minLength: 4096, periodicFlush: 250 });
