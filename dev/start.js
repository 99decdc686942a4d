// Runs the server with its stand-ins and, given `browser` or `phone`, the app's bundler too.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { formatPhone } from '../rules/phone.js';
import { createDatabaseIfMissing, devDatabaseUrl } from './database.js';
import { loadDemoOnce } from './demo/index.js';
import { createDevServer } from './server.js';
import { ensureAccount, TEST_LOGINS } from './testLogins.js';

const { env } = process;
const entry = process.argv[2];
const port = Number(env.PORT || 4000);
const appPort = Number(env.APP_PORT || 8081);
// A phone reaches this machine over the local network; otherwise nothing leaves it.
const host = entry === 'phone' ? '0.0.0.0' : '127.0.0.1';
const pathTo = (relative) => fileURLToPath(new URL(relative, import.meta.url));

const BUNDLERS = {
  browser: {
    flags: ['--web', '--localhost'],
    env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}` },
  },
  phone: { flags: ['--dev-client', '--lan'], env: { EXPO_PUBLIC_API_PORT: port } },
};

const quit = (sentence) => {
  console.error(sentence);
  process.exit(1);
};

const assertFree = async (number, setting) => {
  const probe = createServer().listen(number);
  await once(probe, 'listening').catch(() =>
    quit(`Port ${number} is taken: stop what is using it, or set ${setting} to another port.`),
  );
  await once(probe.close(), 'close');
};

const startBundler = ({ flags, env: entryEnv }) => {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, 'start', pathTo(entry), '--port', appPort, ...flags], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...entryEnv },
  });
};

const announce = (address) => {
  console.log(`\nPakka's server is at ${address}`);
  if (entry === 'browser') console.log(`Open the app at http://localhost:${appPort}`);
  console.log('\nSign in with any Indian mobile number, or a test login. The app shows the code.');
  for (const [role, { phone, name }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${formatPhone(phone)}  ${name}, ${role}`);
  }
  console.log();
};

await assertFree(port, 'PORT');
if (entry) await assertFree(appPort, 'APP_PORT');

const databaseUrl = devDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch((error) =>
  quit(
    `PostgreSQL could not be used (${error.message || error.code}): start it, or set DATABASE_URL to an address where you may create databases.`,
  ),
);

const server = await createDevServer({
  databaseUrl,
  host,
  port,
  mediaDir: env.MEDIA_DIR || pathTo('../.data/media'),
  corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
});
if (env.DEMO_DATA !== 'off') await loadDemoOnce(server);
for (const person of Object.values(TEST_LOGINS)) await ensureAccount(server.parts, person);
announce(await server.start());

const bundler = entry && startBundler(BUNDLERS[entry]);
await Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  ...(bundler ? [once(bundler, 'exit')] : []),
]);
bundler?.kill();
await server.stop();
process.exit(bundler?.exitCode ?? 0);
