// Exports the Android, iOS and browser bundles, and fails if any holds code from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ENTRIES = { android: '.', ios: '.', web: 'web' };
const NOT_FOR_RELEASE = /^\/(dev|test|bench)\//;

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

const sourcesOfBundle = (platform, entry) => {
  const folder = mkdtempSync(join(tmpdir(), 'pakka-bundle-'));
  const flags = ['--platform', platform, '--source-maps', '--output-dir', folder];
  // Hermes has no compiler for Linux on Arm.
  if (process.arch === 'arm64') flags.push('--no-bytecode');
  execFileSync(process.execPath, [expo, 'export', ...flags], {
    cwd: entry,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const sources = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file))).sources);
  rmSync(folder, { recursive: true });
  return sources;
};

for (const [platform, entry] of Object.entries(ENTRIES)) {
  const sources = sourcesOfBundle(platform, entry);
  if (!sources.includes('/src/App.js'))
    throw new Error(`The ${platform} source map does not list the app.`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
