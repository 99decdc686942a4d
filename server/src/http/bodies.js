import { groupDigits } from '../../../rules/money.js';
import { invalid, tooLarge } from '../core/errors.js';
import { needsToken } from './access.js';
import { joinUntilAnswered, openCrowd } from './crowds.js';

export const MAX_BODY_BYTES = 512 * 1024;
export const MAX_OPEN_BODY_BYTES = 8 * 1024;
export const MAX_DEPTH = 16;
export const MAX_VALUES = 2000;
const LARGE_BODY_BYTES = 32 * 1024;

// Before parsing, since half a megabyte of brackets or commas would cost a hundred times its size.
const assertPlain = (json) => {
  let depth = 0;
  let values = 1;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '{' || character === '[') depth += 1;
    else if (character === '}' || character === ']') depth -= 1;
    else if (character === ',') values += 1;

    if (depth > MAX_DEPTH) throw invalid({ body: `A request can nest ${MAX_DEPTH} levels deep.` });
    if (values > MAX_VALUES)
      throw tooLarge(`A request can hold ${groupDigits(MAX_VALUES)} values.`);
  }
};

const mayBeLarge = (headers) =>
  headers['content-length'] > LARGE_BODY_BYTES || 'transfer-encoding' in headers;

/** Bodies are JSON, within limits. An empty one is no body, whatever type its client gave it. */
export const limitBodies = (api) => {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') return done();
    try {
      assertPlain(json);
    } catch (refusal) {
      return done(refusal);
    }
    parseJson(request, json, done);
  });
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, { length }) => {
    if (length > 0) throw invalid({ body: 'Send JSON, with the content type application/json.' });
  });

  const largeBodies = openCrowd('bodies');
  const admit = async (request, reply) => {
    if (mayBeLarge(request.headers)) joinUntilAnswered(largeBodies, reply);
  };
  api.addHook('onRoute', (route) => {
    if (['GET', 'HEAD'].includes(route.method)) return;
    // Uploads are streamed, and have limits of their own.
    if (!needsToken(route) || route.schema?.consumes) route.bodyLimit = MAX_OPEN_BODY_BYTES;
    else route.preParsing = [admit, route.preParsing ?? []].flat();
  });
};
