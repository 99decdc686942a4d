import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { asciiDigits, cleanLine, cleanText, counted } from '../../rules/text.js';
import { anyText, forAll } from '../support/forAll.js';

const AWKWARD = ['e', '\u0301', '\u200e', '\0', '\r', '\n', ' ', '\u00a0', '\ud83d', '\ude00'];
const messyText = fc.oneof(anyText, fc.string({ unit: fc.constantFrom(...AWKWARD) }));

test('digits of every Indian script are read as 0–9', () => {
  const scripts = 'deva beng guru gujr orya tamldec telu knda mlym arab arabext fullwide';
  forAll(fc.nat(), fc.constantFrom(...scripts.split(' ')), (number, numberingSystem) => {
    const written = number.toLocaleString('en', { numberingSystem, useGrouping: false });
    assert.notEqual(written, String(number));
    assert.equal(asciiDigits(`घर ${written}`), `घर ${number}`);
  });
});

test('cleaning drops what is invisible, and keeps lines, joiners and markup', () => {
  assert.equal(cleanText(' \u202aCafe\u0301\0\r\nRoad\ufeff '), 'Café\nRoad');
  assert.equal(cleanLine(' two\n\t words\u00a0 '), 'two words');
  for (const text of ['👩‍👩‍👧', 'क्\u200dष', "D'Souza & Sons <HUF>"])
    assert.equal(cleanText(text), text);
});

test('clean text can be stored, and cleaning it again changes nothing', () => {
  forAll(messyText, fc.constantFrom(cleanText, cleanLine), (text, clean) => {
    const cleaned = clean(text);
    assert.ok(cleaned.isWellFormed() && !cleaned.includes('\0'));
    assert.equal(clean(cleaned), cleaned);
  });
});

test('a count takes its noun in the right number', () => {
  assert.deepEqual(
    [0, 1, 2].map((count) => counted(count, 'report')),
    ['0 reports', '1 report', '2 reports'],
  );
});
