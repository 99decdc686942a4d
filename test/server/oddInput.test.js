// Spoils one part of each valid request. ODD_RUNS and ODD_SEED make it search longer, or elsewhere.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { SECOND } from '../../rules/time.js';
import { createLog } from '../../server/src/core/log.js';
import { sql } from '../../server/src/core/sql.js';
import { anyText } from '../support/forAll.js';
import { ODD_CURSORS, ODD_IDEMPOTENCY_KEYS, ODD_KEYS, ODD_VALUES } from '../support/oddities.js';
import { operationsOf, ROWS } from '../support/routes/index.js';
import { asMadeBy, send } from '../support/routes/send.js';
import { createWorld } from '../support/routes/world.js';
import { startTestServer } from '../support/testServer.js';

const RUNS_PER_PART = Number(process.env.ODD_RUNS ?? 4);
const SEED = Number(process.env.ODD_SEED ?? 1);

const logged = [];
const server = await startTestServer({
  log: createLog('error', { write: (line) => logged.push(line) }),
});
after(server.stop);
const world = await createWorld(server);
const operations = operationsOf(server);

const oddValue = fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...ODD_VALUES) }, anyText);
const oddValueFor = {
  cursor: fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ODD_CURSORS) }, oddValue),
  'idempotency-key': fc.constantFrom(...ODD_IDEMPOTENCY_KEYS),
};

const pathsIn = (value, path) => [
  path,
  ...(typeof value === 'object' ? Object.keys(value) : []).flatMap((key) =>
    pathsIn(value[key], [...path, key]),
  ),
];

const pathsOf = (schema, path) => [
  path,
  ...Object.entries(schema.properties ?? {}).flatMap(([key, part]) =>
    pathsOf(part, [...path, key]),
  ),
];

/** The path to each part that a request has or could have. */
const partsOf = ({ method }, { parameters = [], requestBody }, { body }) => {
  const schema = requestBody?.content['application/json']?.schema;
  const paths = [
    ...parameters.map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...(body ? pathsIn(body, ['body']) : []),
    ...(schema ? pathsOf(schema, ['body']) : []),
    ...(method === 'POST' && body ? [['headers', 'idempotency-key']] : []),
  ];
  return [...new Map(paths.map((path) => [path.join(), path])).values()];
};

const changesTo = (paths) => [
  ...paths.map((path) => fc.tuple(fc.constant(path), oddValueFor[path.at(-1)] ?? oddValue)),
  ...['body', 'query']
    .filter((place) => paths.some(([first]) => first === place))
    .map((place) => fc.tuple(fc.tuple(fc.constant(place), fc.constantFrom(...ODD_KEYS)), oddValue)),
];

const withPart = (whole, [key, ...rest], value) => {
  if (key === undefined) return value;
  const part = withPart(whole?.[key], rest, value);
  return Array.isArray(whole) ? whole.with(key, part) : { ...whole, [key]: part };
};

// What a request that has succeeded may be answered next, before its odd part is even looked at.
const USED_UP = [404, 409, 429];

const prepare = async (row) => {
  const role = ['owner', 'moderator'].find((name) => row.answers[name] < 300);
  const newRequest = async () => asMadeBy(world[role], await row.request(world));
  const made = new Map();
  let request = await newRequest();

  const undo = async () => {
    if (made.size === 0) return;
    for (const reply of made.values()) await row.undo?.(world, reply);
    made.clear();
    await server.db.rows(
      sql`with uses as (delete from allowance_uses) delete from idempotency_keys`,
    );
  };

  const attempt = async (path, value) => {
    // Keeps the caller within their rates.
    server.clock.move(SECOND);
    const reply = await send(world, role, row, withPart(request, path, value));
    if (reply.status < 300 && row.method !== 'GET') made.set(reply.body.id, reply.body);
    if (made.size === 0 || !USED_UP.includes(reply.status)) return reply;
    await undo();
    request = await newRequest();
    return attempt(path, value);
  };
  return { request, attempt, undo };
};

ROWS.forEach((row, index) => {
  test(row.name, async () => {
    const { request, attempt, undo } = await prepare(row);
    const changes = changesTo(partsOf(row, operations[row.route], request)).flatMap(
      (change, part) =>
        fc.sample(change, {
          seed: SEED * 1e6 + index * 1e3 + part,
          numRuns: RUNS_PER_PART,
          unbiased: true,
        }),
    );

    const failures = [];
    for (const [path, value] of changes) {
      const { status, body } = await attempt(path, value);
      const isClear = status < 300 || (status < 500 && body.code && body.message);
      if (!isClear) failures.push(`${status} for ${path.join('.')} = ${fc.stringify(value)}`);
    }
    await undo();
    assert.deepEqual(failures, []);
  });
});

test('nothing that was let in made a job fail', async () => {
  await server.jobsDone();
  assert.deepEqual(logged, []);
});
