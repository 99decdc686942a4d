import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chatVerdict } from '../../rules/shield.js';
import { paymentsIn } from '../../server/src/shield/paymentCodes.js';
import { forAll } from '../support/forAll.js';

test('a payment code is read in each form that UPI apps accept', () => {
  const amounts = {
    'upi://pay?pa=ravi@ybl&pn=Refund%20to%20you&am=5000.00&cu=INR': 5000,
    'UPI://PAY?AM=10.5&PA=Ravi%40YBL': 10.5,
    'phonepe://pay?pa=ravi@ybl&am=99': 99,
    'upi://mandate?pa=ravi@ybl&am=2000': 2000,
    'upi://pay?pa=ravi@ybl': null,
    'upi://pay?pa=ravi@ybl&am=0': null,
    'upi://pay?pa=ravi@ybl&am=-5000': null,
    'upi://pay?pa=ravi@ybl&am=1&am=90000': null,
    '00020101021226260010A0000005240108ravi@ybl5406750.005802IN': 750,
  };
  for (const [content, amount] of Object.entries(amounts)) {
    assert.deepEqual(paymentsIn(content), [{ upiId: 'ravi@ybl', amount }], content);
  }
});

test('other codes pay nobody', () => {
  for (const content of [
    '',
    'https://example.com/?q=1',
    'WIFI:S:Home;P:a@bc;;',
    'upi://pay?pa=%',
  ]) {
    assert.deepEqual(paymentsIn(content), [], content);
  }
});

test('the warning gives the very amount that the code asks for', () => {
  forAll(fc.integer({ min: 1, max: 1e10 }), (paise) => {
    const payments = paymentsIn(`upi://pay?pa=ravi@ybl&am=${(paise / 100).toFixed(2)}`);
    const confirmed = { phones: [], upiIds: [] };
    const [{ message }] = chatVerdict({ patterns: [], confirmed, payments }).signals;
    assert.equal(Number(/₹(\S+)/.exec(message)[1].replaceAll(',', '')), paise / 100);
  });
});
