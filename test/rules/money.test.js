import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRupees, groupDigits, parseAmount } from '../../rules/money.js';
import { anyText, forAll } from '../support/forAll.js';

test('digits are grouped as in India', () => {
  assert.equal(formatRupees(150000), '₹1,50,000');
  forAll(fc.nat(), (amount) => groupDigits(amount) === amount.toLocaleString('en-IN'));
});

test('an amount is read the same however it is dressed', () => {
  forAll(
    fc.nat(),
    fc.constantFrom('en-IN', 'en-US', 'hi-IN-u-nu-deva'),
    fc.constantFrom('', '₹', '₹ ', 'Rs. ', ' rs', 'INR ', 'रु. '),
    fc.constantFrom('', '/-', ' /- ', '.00', ' rupees'),
    (amount, locale, before, after) =>
      parseAmount(before + amount.toLocaleString(locale) + after) === amount,
  );
});

test('thousands and lakhs are read exactly', () => {
  const typed = ['25k', '12.5 K', '1.1 lakh', '2 Lakhs', '1.15L', '३ लाख'];
  assert.deepEqual(typed.map(parseAmount), [25000, 12500, 110000, 200000, 115000, 300000]);
});

test('a monthly figure, a crore and a nukta are read too', () => {
  const typed = ['25000 pm', '₹25k/month', '25,000/- per month', '1 crore', '25 हज़ार', '5s'];
  assert.deepEqual(typed.map(parseAmount), [25000, 25000, 25000, 1e7, 25000, null]);
});

test('an unclear amount is refused, never guessed', () => {
  for (const typed of ['', '25,00', '25.000', '25.5', '-5', '1e3', '20-25k', '5 constructor']) {
    assert.equal(parseAmount(typed), null, typed);
  }
  forAll(anyText, (typed) => Number.isSafeInteger(parseAmount(typed) ?? 0));
});
