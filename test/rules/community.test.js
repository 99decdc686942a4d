import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cleanTag, postInput, splitTags } from '../../rules/community.js';

const readTags = (tags) => postInput.safeParse({ areaKey: 'tek9d9', text: 'Hello', tags });

test('a tag counts once, however it is typed', () => {
  const typed = ['#Water', ' water ', '＃WATER', '#', '', '# पानी', 'Stray  Dogs'];
  assert.deepEqual(readTags(typed).data.tags, ['water', 'पानी', 'stray dogs']);
});

test('a sixth tag, or a very long one, is refused with the reason', () => {
  assert.match(readTags([...'abcdef']).error.issues[0].message, /at most 5 tags/);
  assert.match(readTags(['a'.repeat(31)]).error.issues[0].message, /30 characters/);
});

test('a typed line is split at commas and hashes', () => {
  assert.deepEqual(splitTags('#Water #metro, stray dogs,,'), ['water', 'metro', 'stray dogs']);
});

test('a stored tag finds itself', () => {
  const findsItself = (text) => assert.equal(cleanTag(cleanTag(text)), cleanTag(text));
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), findsItself), { seed: 4 });
});
