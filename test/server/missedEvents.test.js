import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openPool } from '../../server/src/core/database.js';
import { asRefusal } from '../../server/src/core/errors.js';
import { createLog } from '../../server/src/core/log.js';
import { sql } from '../../server/src/core/sql.js';
import { hear } from '../support/chat.js';
import { refused } from '../support/client.js';
import { startTestServer } from '../support/testServer.js';

const log = createLog('silent');
const server = await startTestServer({ log });
after(server.stop);
const { db } = server;
const cutOwnConnection = sql`select pg_terminate_backend(pg_backend_pid())`;

test('a node that was deaf closes the sockets that it should have, and the rest catch up', async () => {
  const people = await Promise.all(
    ['Asha Rao', 'Bala Menon', 'Dev Patil'].map((name) => server.signUp(name)),
  );
  const [signedOut, suspended] = people;
  const sockets = await Promise.all(people.map((person) => person.connect()));
  await db.rows(sql`delete from sessions where user_id = ${signedOut.id}`);
  await db.rows(sql`update users set suspended_at = now() where id = ${suspended.id}`);

  const outcomes = ['disconnect', 'disconnect', 'resync'].map((name, n) => hear(sockets[n], name));
  await db.rows(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN "socket.io%'`);
  await Promise.all(outcomes);
  assert.ok(sockets[2].connected);
  await refused(signedOut.get('/me'), 401);
});

test('a statement cut off on one node, which may have been committed, makes apps on all catch up', async () => {
  const person = await server.signUp('Esha Khan');
  const caughtUp = hear(await person.connect(), 'resync');
  const other = await server.startNode();
  await assert.rejects(other.parts.db.transaction((tx) => tx.rows(cutOwnConnection)));
  await caughtUp;
});

test('each way of losing a connection is a 503, and a faulty statement is not', async (t) => {
  const statusOf = (attempt) => attempt.catch((error) => asRefusal(error).status);
  const limits = { max: 1, connectionTimeoutMillis: 1000 };
  const pool = openPool(server.parts.settings.databaseUrl, log, limits);
  const client = await pool.connect();
  t.after(() => client.release() ?? pool.end());

  assert.equal(await statusOf(client.query('select 1 / 0')), 500);
  const [inHand, queued] = [client.query(cutOwnConnection), pool.query('select')].map(statusOf);
  const next = () => statusOf(client.query('select'));
  assert.deepEqual([await inHand, await next(), await next(), await queued], [503, 503, 503, 503]);
});
