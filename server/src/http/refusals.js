import { STATUS_CODES } from 'node:http';
import { asRefusal, Refusal } from '../core/errors.js';

export const sendRefusal = (error, request, reply) => {
  const refusal = asRefusal(error);
  if (refusal.status >= 500 && refusal !== error) request.log.error({ err: error }, 'failed');
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  reply.code(refusal.status).send(refusal.toJSON());
};

const UNREAD = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'too_slow', 'The request took too long to arrive. Try again.'],
  HPE_HEADER_OVERFLOW: [431, 'too_large', 'The address or the headers are too long.'],
};
const NOT_HTTP = [400, 'bad_request', 'The request could not be read.'];

/** Answers what Node gave up reading, in the shape of every other refusal. */
export const refuseConnection = (error, socket) => {
  const refusal = new Refusal(...(UNREAD[error.code] ?? NOT_HTTP));
  const body = JSON.stringify(refusal);
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
};
