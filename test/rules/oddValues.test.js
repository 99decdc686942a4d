import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { ODD_VALUES } from '../support/oddities.js';

const RULES = new URL('../../rules/', import.meta.url);
const UNSTORABLE = /\\u0000|\\ud[89a-f]/;
// These are decoded or hashed, and never stored.
const OPAQUE = ['cursor', 'refreshToken'];

for (const file of readdirSync(RULES).filter((name) => name.endsWith('.js'))) {
  for (const [name, schema] of Object.entries(await import(new URL(file, RULES)))) {
    if (!schema?.shape || name.endsWith('Reply')) continue;

    test(`no odd value breaks ${name}, or gets through unfit to store`, () => {
      for (const [field, part] of Object.entries(schema.shape)) {
        for (const value of ODD_VALUES) {
          assert.doesNotThrow(() => schema.safeParse({ [field]: value }), field);
          if (OPAQUE.includes(field)) continue;
          assert.doesNotMatch(JSON.stringify([part.safeParse(value).data]), UNSTORABLE, field);
        }
      }
    });
  }
}
