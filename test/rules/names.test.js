import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { firstNameOf, personName } from '../../rules/names.js';
import { forAll } from '../support/forAll.js';

const isName = (text) => personName.safeParse(text).success;

test('a name may be one word, in any script', () => {
  for (const name of ['Lalremi', 'प्रिया शर्मा', 'முருகன்', "Maria D'Souza"]) {
    assert.equal(personName.parse(` ${name}\n`), name);
  }
});

test('a name holds no phone number, email or UPI ID', () => {
  assert.deepEqual(['', '123', '😀', 'asha@okaxis', 'आशा ९८००००००० १'].filter(isName), []);
  forAll(
    fc.stringMatching(/^\d{10}$/),
    fc.constantFrom('', ' ', '-', 'x'),
    (digits, gap) => !isName(`Asha ${[...digits].join(gap)}`),
  );
});

test('others see the first name, past any title, and never the surname', () => {
  const names = ['Asha Rao', 'Dr. Asha Rao', 'Lalremi', 'श्रीमती प्रिया शर्मा'];
  assert.deepEqual(names.map(firstNameOf), ['Asha', 'Asha', 'Lalremi', 'प्रिया']);
  const unspaced = ['R.Sharma', 'Dr.Asha Rao', 'Asha.Rao', 'Asha,Rao', ',Asha'];
  assert.deepEqual(unspaced.map(firstNameOf), ['R.', 'Asha', 'Asha.', 'Asha', 'Asha']);
  const givenNames = fc.array(fc.constantFrom('Dr.', 'Mr', 'Asha', 'Kumar'), { minLength: 1 });
  forAll(givenNames, (words) => words.includes(firstNameOf(`${words.join(' ')} Rao`)));
});
