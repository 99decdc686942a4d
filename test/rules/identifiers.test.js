import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findPhones, findUpiIds, parseUpiId, phoneOfUpiId } from '@pakka/rules/identifiers.js';
import fc from 'fast-check';

const check = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 300 });
const mobiles = fc.stringMatching(/^[6-9][0-9]{9}$/);
const WORDS = [
  'zero one two three four five six seven eight nine',
  'shunya ek do teen char paanch chhe saat aath nau',
  'शून्य एक दो तीन चार पाँच छह सात आठ नौ',
  '० १ २ ३ ४ ५ ६ ७ ८ ९',
  '0 1 2 3 4 5 6 7 8 9',
].map((words) => words.split(' '));

describe('findPhones', () => {
  for (const text of [
    'call 9876543210',
    'whatsapp:+91-98765-43210.',
    'my no is 098765 43210 ok',
    '(+91) 987 654 3210',
    '0091 9876543210',
    '919876543210@ybl',
    '98.76.54.32.10',
    '9*8*7*6*5*4*3*2*1*0',
    '9, 8, 7, 6, 5, 4, 3, 2, 1, 0',
    'ph9876543210pls',
    'नंबर ९८७६५ ४३२१० है',
    '௯௮௭௬௫௪௩௨௧௦',
    '\u202a98765\u200b43210\u202c',
    '9️⃣8️⃣7️⃣6️⃣5️⃣4️⃣3️⃣2️⃣1️⃣0️⃣',
    'Nine Eight 765 four three 21o',
    'nineeightsevensixfivefourthreetwoonezero',
    'ninety eight seventy six fifty four thirty two ten',
    'rent 75000 98765 43210',
    'flat 302 9876543210 2 baje',
    'come on 12-03-2027 9876543210',
    '9876543210 or 98765 43210',
  ]) {
    test(`reads ${text}`, () => assert.deepEqual(findPhones(text), ['+919876543210']));
  }

  test('reads "double" and "triple"', () => {
    assert.deepEqual(findPhones('nine eight double five triple zero 1 डबल 2'), ['+919855000122']);
  });

  test('finds each of several numbers, round ones too', () => {
    assert.deepEqual(findPhones('98000 00001 / 9000000000, 7000012345'), [
      '+919800000001',
      '+919000000000',
      '+917000012345',
    ]);
  });

  for (const text of [
    '98000 12000',
    'call me, 98000 12000',
    '+91 98000 12000',
    'send the deposit to 98000 12000',
    'नंबर ९८००० १२००० है',
  ]) {
    test(`reads round halves in ${text}`, () =>
      assert.deepEqual(findPhones(text), ['+919800012000']));
  }

  for (const text of [
    'deposit and rent 98000 12000',
    '₹98000 12000',
    '65000 70000 per month',
    'बजट 65000 70000',
    '60000 65000 70000',
    'Rent is ₹65,000 and deposit 1,50,000',
    'budget 65000-70000',
    '65,000 - 70,000',
    '65,000-70,000',
    'options: 8000 9000 9500 12000',
    '7500, 8250, 9999, 64999/69999',
    'rent/deposit 8500/100000',
    'Velachery 600042 8500 per month',
    'PIN 600042, 2027 onwards',
    'from 7-12-2027 500 extra',
    '8/10/27 15000',
    '2027-06-01 9.30-10.30 8000',
    'UTR 987654321012',
    '987654321 done',
    '5876543210',
    'ek do teen din mein',
  ]) {
    test(`passes over ${text}`, () => assert.deepEqual(findPhones(text), []));
  }

  test('any number is found when each digit is written in any of the ways', () => {
    const ways = fc.array(fc.constantFrom(...WORDS), { minLength: 10, maxLength: 10 });
    check(mobiles, ways, fc.constantFrom(' ', '-', ' . ', '\n'), (mobile, spellings, gap) => {
      const disguised = [...mobile].map((digit, at) => spellings[at][digit]).join(gap);
      assert.deepEqual(findPhones(`call me ${disguised} today`), [`+91${mobile}`]);
    });
  });

  test('no list of rents is a number', () => {
    const rents = fc.array(fc.integer({ min: 5, max: 9999 }).map((hundreds) => hundreds * 100));
    check(rents, fc.constantFrom(' ', ', ', '-', '/', '\n'), (amounts, gap) => {
      assert.deepEqual(findPhones(`rents: ${amounts.join(gap)}`), []);
    });
  });
});

describe('UPI IDs', () => {
  for (const [text, expected] of [
    ['pay Ramesh.K-1@OkAxis.', ['ramesh.k-1@okaxis']],
    ['(a_b@newbank), 9800000001@kotak811', ['a_b@newbank', '9800000001@kotak811']],
    ['ramesh@okaxis.Send now', ['ramesh@okaxis']],
    ['ramesh@sbi-send now', ['ramesh@sbi']],
    ['ramesh @ paytm ya ramesh at ybl', ['ramesh@paytm', 'ramesh@ybl']],
    ['upi://pay?pa=ramesh%40upi&am=5000', ['ramesh@upi']],
    ['९८००००००01@ybl पर भेजो', ['9800000001@ybl']],
    ['mail ramesh@gmail.com, a+b@paytm.com, hr@my-firm.co.in or ramesh@gmail', []],
    ['2bhk@15000, meet@5pm, sofa@Rs4000, see you @ home @ramesh', []],
    ['I work at paytm', []],
  ]) {
    test(text, () => assert.deepEqual(findUpiIds(text), expected));
  }

  test('any handle is found, until a domain follows it', () => {
    check(fc.stringMatching(/^[a-z0-9][a-z0-9._-]{1,20}@[a-f]{2,12}$/), (upiId) => {
      assert.deepEqual(findUpiIds(`send to ${upiId.toUpperCase()}, thanks`), [upiId]);
      assert.equal(parseUpiId(` ${upiId.replace('@', ' @ ')}\u200e`), upiId);
      assert.deepEqual(findUpiIds(`write to ${upiId}.com`), []);
      assert.equal(parseUpiId(`${upiId}.com`), null);
    });
  });

  test('a UPI ID may start with a mobile number', () => {
    assert.equal(phoneOfUpiId('9800000001-2@okaxis'), '+919800000001');
    assert.equal(phoneOfUpiId('919800000001@ybl'), '+919800000001');
    assert.equal(phoneOfUpiId('98000000011234@sbi'), null);
    assert.equal(phoneOfUpiId('ramesh@ybl'), null);
  });
});

test('a very long, awkward text is read without backtracking', () => {
  for (const unit of ['a', '1', '1 ', 'a.', 'a@', 'one', ' ', '1,', '@a-']) {
    const text = `x${unit.repeat(60_000)}x`;
    assert.deepEqual([findPhones(text), findUpiIds(text)], [[], []]);
  }
});
