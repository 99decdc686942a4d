import { describeWait } from '../../../rules/time.js';

/** A refusal whose message is meant for the user. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfter } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, retryAfter });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const signedOut = (code = 'signed_out', message = 'Sign in to continue.') =>
  new Refusal(401, code, message);

export const forbidden = (code, message) => new Refusal(403, code, message);

export const suspended = () => forbidden('suspended', 'Your account is suspended.');

export const notFound = (noun) => new Refusal(404, 'not_found', `This ${noun} is not available.`);

export const conflict = (code, message, fields) => new Refusal(409, code, message, { fields });

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const invalid = (fields) =>
  new Refusal(422, 'invalid', Object.values(fields)[0], { fields });

export const tooOften = (message, retryAfter) =>
  new Refusal(429, 'too_often', `${message} Try again in ${describeWait(retryAfter)}.`, {
    retryAfter,
  });

export const unavailable = (code, message) => new Refusal(503, code, message);

/** The value, or a 404 if there is none. */
export const found = (value, noun) => {
  if (!value) throw notFound(noun);
  return value;
};

/** The input as `schema` reads it, or a 422 with one sentence for each field at fault. */
export const validated = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues) fields[path[0] ?? 'body'] ??= message;
  throw invalid(fields);
};

// The network's codes, then PostgreSQL's for a broken connection and for a server shutting down.
const CUT_OFF_CODES = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|0800|57P)/;
// The driver's own errors have no code.
const CUT_OFF_WORDS = /^Connection terminated|is not queryable$/;

export const isCutOff = ({ code, message }) =>
  CUT_OFF_CODES.test(code) || CUT_OFF_WORDS.test(message);

// Too many connections, a statement that took too long, or a long wait for a connection.
const isOverloaded = ({ code, message }) =>
  ['53300', '57014'].includes(code) || message === 'timeout exceeded when trying to connect';

/** What the user is told of any error. Only a Refusal's own words ever leave the server. */
export const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge('This is too large to send.');
  if (error.statusCode === 400) return invalid({ body: 'The request could not be read.' });
  if (error.statusCode < 500) return new Refusal(error.statusCode, 'bad_request', error.message);
  if (isCutOff(error) || isOverloaded(error)) {
    return unavailable('unavailable', 'Pakka is busy just now. Try again in a moment.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
};
