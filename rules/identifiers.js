// Finds the phone numbers and UPI IDs in free text, in time linear in its length.
import { numberPartsOf } from './numberWords.js';
import { parsePhone } from './phone.js';
import { asciiDigits, cleanLine } from './text.js';

const JOINERS_AND_KEYCAPS = /\u200c|\u200d|\ufe0f|\u20e3/g;
const plain = (text) =>
  asciiDigits(cleanLine(text).normalize('NFKC')).replace(JOINERS_AND_KEYCAPS, '').toLowerCase();

const OTHER_NUMBERS = [
  /[0-3]?\d[-/.][01]?\d[-/.](?:20)?\d\d/, // a date
  /20\d\d[-/.][01]\d[-/.][0-3]\d/,
  /[0-2]?\d[:.][0-5][05](?:-[0-2]?\d[:.][0-5][05])?/, // a time
  /\d{1,3}(?:,\d\d){0,2},\d{3}/, // an amount with commas
];
const OTHER_NUMBER = new RegExp(
  `(?<!\\d[-/.,]?)(?:${OTHER_NUMBERS.map(({ source }) => source).join('|')})(?![-/.,]?\\d)`,
  'g',
);
const WORD_AND_GAP = /(\d+|[\p{L}\p{M}]+)([^\d\p{L}\p{M}]*)/gu;
const ENDS_A_NUMBER = /[;:!?₹%&=।]/;
const LONGEST_SPELLING = '009109800000001'.length;

const MONEY_WORD =
  /₹|\/-|(?<![a-z])(?:rs|inr|rupees?|rents?|deposits?|advance|budget|price|range|between|around|salary|lakhs?|month(?:ly)?|kiraya|tak)(?![a-z])|रुप[एय]|किराया|बजट|डिप[ॉो]ज|एडवांस|कीमत/;
const PHONE_WORD = /(?:\+91|\b(?:call|whatsapp|gpay|paytm|phonepe|number|no|on|to)|नंबर)[ :.-]*$/;
const TWO_FIVES = /(?<!\d{3}[ ,/-]{0,3})(?<![1-9])([6-9]\d{4}) (\d{5})(?![ ,/-]{0,3}\d{3}|\d)/g;
const WORDS_BESIDE = { before: 16, after: 10 };

/** "98000 12000" is how a mobile number is written, so it is one unless money is named beside it. */
const joinHalves = (text) =>
  text.replace(TWO_FIVES, (both, first, second, at) => {
    const from = Math.max(0, at - WORDS_BESIDE.before);
    const beside = text.slice(from, at + both.length + WORDS_BESIDE.after);
    return MONEY_WORD.test(beside) && !PHONE_WORD.test(text.slice(from, at))
      ? both
      : first + second;
  });

/** Each run of numbers that only spaces or marks keep apart, as its groups of digits. */
const digitRunsIn = (text) => {
  const runs = [[]];
  let last = {};
  const endRun = () => {
    if (runs.at(-1).length > 0) runs.push([]);
    last = {};
  };
  const add = (part) => {
    const run = runs.at(-1);
    const { digits, spelt } = part;
    const completesTens = spelt && last.spelt && /^[2-9]0[1-9]$/.test(last.digits + digits);
    if (completesTens) run.push(run.pop().slice(0, -1) + digits);
    else if (digits) run.push(digits[0].repeat(last.repeat ?? 1) + digits.slice(1));
    last = part;
  };

  for (const [, word, gap] of joinHalves(text.replace(OTHER_NUMBER, ';')).matchAll(WORD_AND_GAP)) {
    const parts = numberPartsOf(word);
    parts?.forEach(add);
    const endsAmount = gap.includes(',') && /\d\d$/.test(word);
    if (!parts || endsAmount || ENDS_A_NUMBER.test(gap)) endRun();
  }
  return runs;
};

const AMOUNT = /^(?!0)\d{0,4}(?:\d00|[27]50|\d[49]99)$/;
const PIN_CODE = /^[1-8]\d{5}$/;

// "65000-70000" and "600042 8500" have ten digits too.
const readsAsAmounts = (groups) =>
  groups.every((group) => AMOUNT.test(group) || PIN_CODE.test(group));

/** The mobile number that starts at a run's `start`th group, and the group after its end. */
const phoneAt = (run, start) => {
  let digits = '';
  for (let end = start + 1; end <= run.length; end += 1) {
    digits += run[end - 1];
    if (digits.length > LONGEST_SPELLING) break;
    const phone = digits.length >= 10 && parsePhone(digits);
    if (phone && !readsAsAmounts(run.slice(start, end))) return { phone, end };
  }
  return null;
};

const phonesInRun = (run) => {
  const phones = [];
  for (let start = 0; start < run.length;) {
    // In "rent 75000 98765 43210" the number starts after the amount.
    const followsAmount = AMOUNT.test(run[start]) && phoneAt(run, start + 1);
    const found = !followsAmount && phoneAt(run, start);
    if (found) phones.push(found.phone);
    start = found ? found.end : start + 1;
  }
  return phones;
};

/** The different Indian mobile numbers in `text`, as E.164, however spaced or spelt out. */
export const findPhones = (text) => [...new Set(digitRunsIn(plain(text)).flatMap(phonesInRun))];

const UPI_ID = /^[a-z\d][\w.-]{0,254}@[a-z]{2}[a-z\d]{0,62}$/;
const NOT_A_HANDLE =
  /@(?:gmail|yahoo|ymail|hotmail|outlook|rediffmail|icloud|protonmail|(?:rs|inr)(?:\d\w*)?)$/;

// Any handle counts. These are no ordinary word or mail domain, so they count in disguise too.
const UPI_ONLY_HANDLE = 'ok(?:axis|sbi|icici|hdfcbank|bizaxis)|pt(?:yes|sbi|axis|hdfc)|ybl|ibl|axl';
const DISGUISED_AT = new RegExp(
  `(?: ?@ ?| ?[([]at[)\\]] ?| at the rate )(?=(?:${UPI_ONLY_HANDLE}|paytm|upi|apl)\\b)` +
    `| at (?=(?:${UPI_ONLY_HANDLE})\\b)`,
  'g',
);
const RUN_ON_SENTENCE = new RegExp(`(@(?:${UPI_ONLY_HANDLE}))\\.(?!(?:com?|in|org|net)\\b)`, 'g');
// Takes in every word, with or without an @, so that no character is tried twice.
const WORD_OR_ADDRESS = /[a-z\d][\w.-]*(?:@[a-z\d-]+(?:\.[a-z][a-z\d-]*)*)?/g;

const STRAY_SPACE = /(?<=[@._-]) | (?=[@._-])|(?<=\d) (?=\d)/g;

const asUpiId = (word) => (UPI_ID.test(word) && !NOT_A_HANDLE.test(word) ? word : null);

/** One UPI ID, however it was typed, in lower case. Null if it is not one. */
export const parseUpiId = (typed) => asUpiId(plain(typed).replace(STRAY_SPACE, ''));

/** The different UPI IDs in `text`, in lower case. An email address is not one. */
export const findUpiIds = (text) => {
  const undisguised = plain(text)
    .replaceAll('%40', '@')
    .replace(DISGUISED_AT, '@')
    .replace(RUN_ON_SENTENCE, '$1 ');
  if (!undisguised.includes('@')) return [];
  const words = undisguised.match(WORD_OR_ADDRESS) ?? [];
  const upiIds = words.map((word) => asUpiId(word.replace(/(@[a-z\d]+)-[^.]*$/, '$1')));
  return [...new Set(upiIds.filter(Boolean))];
};

/** The mobile number that a UPI ID such as 9800000001@ybl or 9800000001-2@okaxis starts with. */
export const phoneOfUpiId = (upiId) => parsePhone(/^\d*/.exec(upiId)[0]);
