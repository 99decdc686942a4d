import { asciiDigits } from '../../../rules/text.js';

const SHORT_FORMS = new Map([
  ['sec', 'sector'],
  ['sect', 'sector'],
  ['ph', 'phase'],
]);
const ENDINGS = new Map([
  ['rd', 'road'],
  ['ngr', 'nagar'],
  ['extn', 'extension'],
  ['ii', '2'],
  ['iii', '3'],
  ['iv', '4'],
]);
// A lone I or V may be the start of a word, so it is a numeral only after these.
const NUMBERED = new Set(['phase', 'sector', 'stage', 'area', 'kailash', 'gk']);
const LONE_NUMERALS = new Map([
  ['i', '1'],
  ['v', '5'],
]);

// Accents, the Devanagari nukta and invisible joiners: people type a name with or without them.
const OPTIONAL_MARKS = /[\u0300-\u036f]|\u093c|\p{Cf}/gu;

export const isNumber = (word) => /^\d+$/.test(word);

const spellOut = (word, at, words) => {
  if (SHORT_FORMS.has(word) && isNumber(words[at + 1])) return SHORT_FORMS.get(word);
  if (LONE_NUMERALS.has(word) && NUMBERED.has(words[at - 1])) return LONE_NUMERALS.get(word);
  return (at > 0 && ENDINGS.get(word)) || word;
};

/** "Sec-56, Gurgaon" gives sector, 56, gurgaon. */
export const wordsOf = (text) => {
  const plain = asciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1');
  return (plain.match(/\d+|[\p{L}\p{M}]+/gu) ?? []).map(spellOut);
};

/**
 * What two names are compared by, so that "J.P. Nagar" is "jp nagar".
 * The bundled post offices are sorted by it: run `npm run areas` after a change.
 */
export const keyOf = (name) => wordsOf(name).join('');
