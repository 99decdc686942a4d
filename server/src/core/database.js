import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { sql } from './sql.js';

export const POOL_SIZE = 10;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

export const openPool = (connectionString, log, options) => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, ...options });
  // Unheard, a dropped connection's error would end the process.
  const report = (err) => log.warn({ err }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return pool;
};

export const migrate = async (databaseUrl, log) => {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  await runMigrations({ connectionString: databaseUrl });
};

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// Each distinct text is prepared once per connection, under a name of its own.
const statementNames = new Map();
const nameOf = (text) => {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
};

const queriesOn = (connection) => {
  const rows = async ({ text, values }) => {
    const result = await connection.query({ name: nameOf(text), text, values, rowMode: 'array' });
    const names = result.fields.map(({ name }) => camelCase(name));
    return result.rows.map((cells) => {
      const row = {};
      for (let index = 0; index < names.length; index += 1) row[names[index]] = cells[index];
      return row;
    });
  };
  return { rows, row: async (statement) => (await rows(statement))[0] };
};

/**
 * `rows(sql)` and `row(sql)` give camelCase rows, with times as ISO strings. `transaction(work)`
 * hands `work` the same two, with `lock(key)` and `afterCommit(action)`.
 */
export const openDatabase = (databaseUrl, log) => {
  const pool = openPool(databaseUrl, log, { max: POOL_SIZE, types, statement_timeout: 30_000 });

  const transaction = async (work) => {
    const client = await pool.connect();
    const followUps = [];
    const tx = {
      ...queriesOn(client),
      lock: (key) => tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`),
      afterCommit: (action) => followUps.push(action),
    };
    let result;
    try {
      await client.query('begin');
      result = await work(tx);
      await client.query('commit');
      client.release();
    } catch (error) {
      // A connection that cannot roll back is released with its error, which discards it.
      await client.query('rollback').then(() => client.release(), client.release);
      throw error;
    }
    for (const action of followUps) action();
    return result;
  };

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
};
