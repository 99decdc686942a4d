import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

const folder = mkdtempSync(join(tmpdir(), 'pakka-rents-'));
after(() => rmSync(folder, { recursive: true }));

const run = (known, asked) => {
  const columns = 'lat,lon,type,furnishing,sqft';
  writeFileSync(join(folder, 'known.csv'), [`\ufeff${columns},Rent`, ...known].join('\r\n'));
  writeFileSync(join(folder, 'asked.csv'), [columns, ...asked, ''].join('\n'));
  const script = join(import.meta.dirname, '../../bench/estimate.js');
  return spawnSync(process.execPath, [script, 'known.csv', 'asked.csv'], {
    cwd: folder,
    encoding: 'utf8',
  });
};

test('the command prints one estimate for each row asked, and nothing else', () => {
  const known = ['600,10000', ',20000', '1,30000', '650.5,40000.0', '700,"50,000"', '700,3500000'];
  const { stdout, status } = run(
    known.map((cells) => `19.1,72.85,1BHK,semi,${cells}`),
    ['19.1,72.85,1BHK,full,', '28.6,77.2,1BHK,semi,600'],
  );
  const [near, far, ...more] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual([near.low, near.median, near.high], [20_000, 30_000, 40_000]);
  assert.deepEqual([far.lowConfidence, far.tailored, more, status], [true, null, [], 0]);
});

test('a row that cannot be read is named', () => {
  const { stderr, status } = run(['19.1,72.85,palace,semi,600,9000'], []);
  assert.deepEqual(
    [status, stderr],
    [1, 'known.csv, line 2, type "palace": Choose the type of home.\n'],
  );
});
