import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { operationsOf, ROWS } from '../support/routes/index.js';
import { asMadeBy, send } from '../support/routes/send.js';
import { createWorld, STREET, SURNAME } from '../support/routes/world.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const world = await createWorld(server);
const operations = operationsOf(server);

const ownersSecrets = new RegExp(
  [SURNAME, STREET, [...world.owner.phone.slice(3)].join(' ?')].join('|'),
);

// They cannot upload, so they send what the owner would.
const SHUT_OUT = ['nobody', 'suspended'];

test('the table has every route and socket event, and no other', () => {
  const listed = new Set(ROWS.map(({ route }) => route));
  assert.deepEqual([...listed].sort(), Object.keys(operations).sort());
});

test('the OpenAPI document says which routes need no token', () => {
  const needsNoToken = ({ security }) =>
    security?.length === 0 || security?.some((scheme) => !scheme.bearer);
  assert.deepEqual(
    Object.keys(operations)
      .filter((route) => needsNoToken(operations[route]))
      .sort(),
    ROWS.filter(({ answers }) => answers.nobody < 300)
      .map(({ route }) => route)
      .sort(),
  );
});

for (const row of ROWS) {
  test(row.name, async () => {
    const request = await row.request(world);
    // Those who must be refused go first, while the record is still there to be harmed.
    const roles = Object.keys(row.answers).sort((a, b) => row.answers[b] - row.answers[a]);

    for (const role of roles) {
      const maker = world[SHUT_OUT.includes(role) ? 'owner' : role];
      const { status, body, headers } = await send(
        world,
        role,
        row,
        await asMadeBy(maker, request),
      );
      const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

      assert.equal(status, row.answers[role], `${role} got ${status}: ${text.slice(0, 200)}`);
      if (status >= 400) assert.ok(body.code && body.message);
      if (status === 403 && role === 'suspended') assert.equal(body.code, 'suspended');
      if (role === 'stranger' || SHUT_OUT.includes(role)) assert.doesNotMatch(text, ownersSecrets);
      if (headers && row.answers.nobody === 401)
        assert.equal(headers.get('cache-control'), 'no-store');
    }
  });
}
