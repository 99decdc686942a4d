import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SYNONYMS } from '../../server/src/items/synonyms.js';
import { goodsAmong, indexedWords, soughtWords } from '../../server/src/items/words.js';

const finds = (typed, title, description = '') => {
  const stored = indexedWords({ title, description, category: 'household' });
  return soughtWords(typed).every((anyOf) => anyOf.some((word) => stored.includes(word)));
};

test('words are found as people type them', () => {
  for (const [typed, ...item] of [
    ['FRIDGE samsung', 'Samsung double-door refrigerator'],
    ['refri', 'LG fridge'],
    ['sams', 'Samsung TV'],
    ['washing m', 'IFB washing machine'],
    ['washer', 'IFB Washing-Machine'],
    ['वाशिंग मशीन', 'Washing machine'],
    ['फ़्रीज', 'Godrej fridge'],
    ['cupboard', 'लोहे की अलमारी'],
    ['लोहे', 'लोहे की अलमारी'],
    ['நாற்காலி', 'மர நாற்காலி'],
    ['book shelves', 'Oak bookshelf'],
    ['mattresses', 'Queen mattress'],
    ['plate', 'Set of 6 plates'],
    ['A.C.', 'Voltas air conditioner'],
    ['३२ inch tvs', 'Sony 32inch television'],
    ['decor', 'Wall décor'],
    ['sheesham', 'Dining table', 'Solid sheesham wood.'],
  ]) {
    assert.ok(finds(typed, ...item), `"${typed}" should find "${item}"`);
  }
});

test('other things are not found', () => {
  for (const [typed, title] of [
    ['table', 'Lenovo tablet'],
    ['ac', 'Acer laptop'],
    ['bed', 'Cotton curtains'],
    ['water', 'Bajaj geyser'],
    ['books', 'Oak bookcase'],
    ['lg fridge', 'Samsung fridge'],
    ['???', 'Samsung fridge'],
  ]) {
    assert.ok(!finds(typed, title), `"${typed}" should not find "${title}"`);
  }
});

test('each name stands for its own good, and the goods fit their 63 bits', () => {
  assert.ok(SYNONYMS.length <= 63);
  for (const [good, names] of SYNONYMS.entries()) {
    for (const name of names) assert.deepEqual(goodsAmong(soughtWords(name)), [good], name);
  }
});

test('any title with a word in it is found by itself', () => {
  const titles = fc.string({ unit: 'grapheme', maxLength: 40 }).map((text) => `Old ${text}`);
  fc.assert(
    fc.property(titles, (title) => finds(title, title)),
    { seed: 3 },
  );
});
