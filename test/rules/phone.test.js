import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPhone, parsePhone } from '../../rules/phone.js';
import { anyText, forAll } from '../support/forAll.js';

const anyMobile = fc.stringMatching(/^([6-9]\d|91)\d{8}$/);

test('a mobile number is read with any prefix and spacing', () => {
  forAll(
    anyMobile,
    fc.constantFrom('', '0', '91', '+91', '0091', '(+91)', '+91 0'),
    fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2011'),
    fc.nat(10),
    (digits, prefix, gap, at) =>
      parsePhone([prefix, digits.slice(0, at), digits.slice(at)].join(gap)) === `+91${digits}`,
  );
});

test('a number pasted from contacts or typed in Devanagari is read', () => {
  for (const typed of ['\u202a+91 98000 00001\u202c', '९८००० ००००१']) {
    assert.equal(parsePhone(typed), '+919800000001');
  }
});

test('what is not an Indian mobile number is refused', () => {
  for (const typed of ['', '980000000', '98000000012', '020 2612 3456', '+1 980 000 0001']) {
    assert.equal(parsePhone(typed), null, typed);
  }
  forAll(anyText, (typed) => parsePhone(`${typed}x`) === null);
});

test('a number as it is shown reads back as itself', () => {
  assert.equal(formatPhone('+919800000001'), '+91 98000 00001');
  forAll(anyMobile, (digits) => parsePhone(formatPhone(`+91${digits}`)) === `+91${digits}`);
});
