// Every route and socket event, with a valid request for it and what each caller must be answered.
import { accountRows } from './accounts.js';
import { chatRows } from './chat.js';
import { fraudRows } from './fraud.js';
import { moderationRows } from './moderation.js';
import { neighbourhoodRows } from './neighbourhood.js';
import { publishingRows } from './publishing.js';
import { tenancyRows } from './tenancy.js';
import { toolRows } from './tools.js';

/**
 * `'METHOD /path, remark': [answers, request, undo]`, where:
 * - `answers` has a status for each caller (see answers.js)
 * - `request(world)` makes the owner's records and gives `{params, query, body}`; a `body` that
 *   holds the caller's own uploads is a function of the caller
 * - `undo(world, reply)` lets a request that can succeed only so often be made again
 */
const TABLE = {
  ...publishingRows,
  ...chatRows,
  ...neighbourhoodRows,
  ...fraudRows,
  ...tenancyRows,
  ...toolRows,
  ...moderationRows,
  // Last, since its last row deletes every caller.
  ...accountRows,
};

export const ROWS = Object.entries(TABLE).map(([name, [answers, request = () => ({}), undo]]) => {
  const [route] = name.split(',');
  const [method, path] = route.split(' ');
  return { name, route, method, path, answers, request, undo };
});

/** The OpenAPI operation of each route that the server has, and each socket event, by `route`. */
export const operationsOf = ({ api, parts }) =>
  Object.fromEntries([
    ...Object.entries(api.swagger().paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, about]) => [`${method.toUpperCase()} ${path}`, about]),
    ),
    ...Object.keys(parts.handedIn.events).map((event) => [`EMIT ${event}`, {}]),
  ]);
