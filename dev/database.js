import { userInfo } from 'node:os';
import pg from 'pg';

// As psql does. The driver's own default is $USER, which a container may not set.
pg.defaults.user = userInfo().username;

export const devDatabaseUrl = () => process.env.DATABASE_URL || 'postgres://localhost/pakka_dev';

/** The address of another database on the same server. */
export const siblingUrl = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

const nameIn = (databaseUrl) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

const runOn = async (connectionString, statement) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

const NO_SUCH_DATABASE = '3D000';
const MADE_MEANWHILE = ['42P04', '23505'];

export const createDatabaseIfMissing = (databaseUrl) =>
  runOn(databaseUrl, 'select')
    .catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOn(siblingUrl(databaseUrl, 'postgres'), `create database ${nameIn(databaseUrl)}`);
    })
    .catch((error) => {
      if (!MADE_MEANWHILE.includes(error.code)) throw error;
    });

export const dropDatabase = (databaseUrl) =>
  runOn(
    siblingUrl(databaseUrl, 'postgres'),
    `drop database if exists ${nameIn(databaseUrl)} with (force)`,
  );
