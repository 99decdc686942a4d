import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const { expo } = createRequire(import.meta.url)('../../app.json');

test('lint refuses what Hermes lacks, and a font weight, in the app and its rules', async () => {
  const banned = ['Intl.RelativeTimeFormat', 'Intl.PluralRules', 'crypto', '{ fontWeight: 700 }'];
  const code = [...banned, 'Intl.NumberFormat'].map((use, n) => `export const use${n} = ${use};`);
  const eslint = new ESLint();
  for (const filePath of ['src/sample.js', 'rules/sample.js']) {
    const [{ messages }] = await eslint.lintText(code.join('\n'), { filePath });
    const bans = messages.filter(({ ruleId }) => ruleId.startsWith('no-restricted-'));
    assert.deepEqual(
      bans.map(({ line }) => banned[line - 1]),
      banned,
    );
  }
});

test('the app asks for no microphone, and for no location while it is closed', () => {
  const options = Object.fromEntries(expo.plugins.filter(Array.isArray));
  assert.equal(options['expo-image-picker'].microphonePermission, false);
  assert.equal(options['expo-location'].locationAlwaysPermission, false);
  assert.equal(options['expo-location'].locationAlwaysAndWhenInUsePermission, false);
});
