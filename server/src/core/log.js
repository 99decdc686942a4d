import pino from 'pino';

// Addresses, bodies and an error's details can hold a phone, a code or a token, so none is logged.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: ({ name, code, stack }) => ({ name, code, stack }),
};

export const createLog = (level, destination) => pino({ level, serializers }, destination);
