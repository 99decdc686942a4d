import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scamSignalsIn } from '../../rules/scams/index.js';
import { VOCABULARY } from '../../rules/scams/lexicon.js';
import { HELD_OUT, INDEPENDENT, TUNING, VOICES } from '../support/scamMessages.js';

const codesIn = (text) => scamSignalsIn(text).map(({ code }) => code);
const check = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 300 });
const tuningTexts = fc.constantFrom(...TUNING.map(({ text }) => text));

// In English, Hinglish and Hindi, and then its honest twin.
const TRICKS = {
  visit_fee: [
    'Pay 2000 for the gate pass',
    'ghar dikhane ka charge 500 hai',
    'गेट पास के लिए १५०० भेजें',
    'There is no fee for the gate pass',
  ],
  advance_unseen: [
    'Send the advnce before you visit',
    'pehle token bhejo phir flat dikhaunga',
    'देखने से पहले बयाना देना होगा',
    'No token before you see it',
  ],
  absent_owner: [
    'I am in London and will courier the keys',
    'mai videsh me hu, chabi parcel kar dunga',
    'मैं दुबई में हूँ, चाबी कूरियर से आएगी',
    'I am in London, my brother will show you the flat',
  ],
  posted_officer: [
    'I am an army officer, I will pay the advance now',
    'fauji hu, 2000 bhej do',
    'मैं सेना में हूँ, एडवांस भेज रहा हूँ',
    'My father was in the army, I will pay the advance now',
  ],
  pay_to_receive: [
    'Scan this to receive the money',
    'pin dalo paisa aa jayega',
    'पैसे पाने के लिए स्कैन करें',
    'Never scan anything to receive money',
  ],
  code_request: ['Share your OTP', 'otp btao', 'ओटीपी बताइये', 'Never share your OTP'],
};

for (const [code, texts] of Object.entries(TRICKS)) {
  test(`${code} is found in three languages, and not in its honest twin`, () => {
    assert.deepEqual(texts.map(codesIn), [[code], [code], [code], []]);
  });
}

test('a warning or a question about a trick is not the trick', () => {
  assert.deepEqual(codesIn('Beware, they say scan this to receive the money'), []);
  assert.deepEqual(codesIn('Do I have to pay for a gate pass?'), []);
  assert.deepEqual(codesIn('This is not a scam, just pay for the gate pass'), ['visit_fee']);
});

// Each pair differs only in the point that it names.
const PAIRS = {
  'which comes first': ['Token first, then the visit', 'The visit first, then token'],
  'what a denial reaches': ['no need to visit send 2000', 'no need to visit or send 2000'],
  'a Hindi verb of two words': ['otp de dena', 'otp mat de dena'],
  'who pays': ['2000 bhejo phir flat dekhna', '2000 bhejunga phir flat dekhunga'],
  'a visit put off, not refused': [
    'Cannot show it, the deposit has to be paid',
    'Cannot show it, come tomorrow. The deposit has to be paid',
  ],
  'who gets the code': ['Tell me the OTP for the gate', 'Tell the OTP at the gate'],
  'whose words they are': ['Pay the gate pass fee', 'He asked me to pay the gate pass fee'],
  'dropped vowels': ['phle 500 jma kro fir dkhna', 'phle dkhna fir 500 jma kro'],
  'when goods are paid for': [
    'Pay 900 first and I will courier it',
    'I will courier it, pay 900 on delivery',
  ],
};

for (const [point, texts] of Object.entries(PAIRS)) {
  test(`a trick is told from honest talk by ${point}`, () => {
    assert.deepEqual(
      texts.map((text) => codesIn(text).length > 0),
      [true, false],
    );
  });
}

const shareWarned = (messages, label) => {
  const chosen = messages.filter((message) => message.label === label);
  return chosen.filter(({ text }) => codesIn(text).length > 0).length / chosen.length;
};

test('the messages that the rules were tuned on stay right', () => {
  assert.ok(shareWarned(TUNING, 'scam') >= 0.95);
  assert.ok(shareWarned(TUNING, 'honest') <= 0.005);
  assert.ok(shareWarned(VOICES, 'scam') >= 0.95);
  assert.ok(shareWarned(VOICES, 'honest') <= 0.006);
});

test('held-out messages fare as the docs say', () => {
  assert.ok(shareWarned(HELD_OUT, 'scam') >= 0.84);
  assert.ok(shareWarned(HELD_OUT, 'honest') <= 0.048);
  assert.ok(shareWarned(INDEPENDENT, 'scam') >= 0.98);
  assert.ok(shareWarned(INDEPENDENT, 'honest') <= 0.005);
});

test('case, spacing, emoji and a greeting change nothing', () => {
  check(tuningTexts, fc.constantFrom('  ', ' \u200b', '\u00a0', ' 🙏 '), (text, gap) => {
    assert.deepEqual(
      codesIn(`Hello ji.\n${text.toUpperCase().replaceAll(' ', gap)}`),
      codesIn(text),
    );
  });
});

test('any jumble of the vocabulary gives each signal at most once', () => {
  const words = fc.constantFrom(
    ...Object.values(VOCABULARY)
      .join(' ')
      .split(/[\s_/]+/),
  );
  check(fc.array(fc.oneof(words, fc.string({ unit: 'binary' })), { size: 'medium' }), (jumble) => {
    const codes = codesIn(jumble.join(' '));
    assert.deepEqual(
      codes,
      Object.keys(TRICKS).filter((code) => codes.includes(code)),
    );
  });
});

test('a trick is found at the end of a very long, awkward text', () => {
  for (const unit of ['a', '1,', 'not ', 'see ', '. ']) {
    assert.deepEqual(codesIn(`${unit.repeat(30_000)}. Share your OTP`), ['code_request']);
  }
});
