// Words are split here, because how PostgreSQL splits Indian scripts depends on its host's locale.
import pluralize from 'pluralize';
import { CATEGORIES } from '../../../rules/items.js';
import { asciiDigits } from '../../../rules/text.js';
import { SYNONYMS } from './synonyms.js';

const MAX_WORD_LENGTH = 24;
const MAX_SOUGHT_WORDS = 6;
const MIN_PREFIX = 2;
const MIN_PREFIX_OF_NAME = 4;

// Accents, the nukta and joiners; then the Devanagari signs that writers use for each other.
const UNSPOKEN = /[\u0300-\u036f\u093c]|\u200c|\u200d/g;
const SOUND_ALIKE = { 'ी': 'ि', 'ू': 'ु', 'ॉ': 'ा', 'ँ': 'ं', ई: 'इ' };
const INITIALS = /\b([a-z])[./]([a-z])\b/g;

const wordsIn = (text) =>
  (
    asciiDigits(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(UNSPOKEN, '')
      .replace(/\p{Script=Devanagari}/gu, (sign) => SOUND_ALIKE[sign] ?? sign)
      .replace(INITIALS, '$1$2')
      .match(/\p{L}[\p{L}\p{M}]*|\d+/gu) ?? []
  ).map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(''));

const { singular } = pluralize;

// From each name of a common good, written as one word, to the tag that stands for them all.
const TAGS = new Map(
  SYNONYMS.flatMap((names, good) =>
    names.map((name) => [singular(wordsIn(name).join('')), `#${good}`]),
  ),
);

/** Makes one word of two that name one thing: "washing machine", "book shelf". */
const withNamesJoined = (words) =>
  words.reduce((joined, word) => {
    const isSecondHalf = joined.length > 0 && TAGS.has(singular(joined.at(-1) + word));
    joined.push(isSecondHalf ? joined.pop() + word : word);
    return joined;
  }, []);

const asPrefix = (letters) => `${letters}*`;

const prefixesOf = ([...letters]) =>
  letters
    .slice(MIN_PREFIX)
    .map((_, more) => asPrefix(letters.slice(0, MIN_PREFIX + more).join('')));

/** What is stored for an item: all its words in the singular, and how its title's words begin. */
export const indexedWords = ({ title, category, description }) => {
  const words = wordsIn(`${title} ${CATEGORIES[category]} ${description}`);
  const whole = [...new Set([...words, ...withNamesJoined(words)])].map(singular);
  const tagged = whole.map((word) => TAGS.get(word) ?? word);
  return [...new Set([...tagged, ...wordsIn(title).flatMap(prefixesOf)])];
};

const goodsBegunBy = (letters) =>
  letters.length < MIN_PREFIX_OF_NAME
    ? []
    : [...TAGS].flatMap(([name, tag]) => (name.startsWith(letters) ? tag : []));

// The first half of a name is a word of its own: "water" does not ask for a geyser.
const FIRST_HALVES = new Set(
  SYNONYMS.flat()
    .filter((name) => name.includes(' '))
    .map((name) => wordsIn(name)[0]),
);

// A thing's full name is no prefix: "table" does not ask for a tablet.
const matchesFor = (word) => {
  const whole = singular(word);
  if (TAGS.has(whole)) return [TAGS.get(whole)];
  return [whole, asPrefix(word), ...new Set(FIRST_HALVES.has(whole) ? [] : goodsBegunBy(word))];
};

/** For each word of a search, the stored words of which an item must have one. */
export const soughtWords = (typed) => {
  const words = withNamesJoined(wordsIn(typed));
  // A lone letter at the end is a word that has only been begun.
  if (words.length > 1 && /^\p{L}$/u.test(words.at(-1))) words.pop();
  return words.length > 0 ? words.slice(0, MAX_SOUGHT_WORDS).map(matchesFor) : [[]];
};

/** The number of each common good sought, or null if anything else is sought too. */
export const goodsAmong = (sought) =>
  sought.every(([word]) => word?.startsWith('#'))
    ? sought.map(([tag]) => Number(tag.slice(1)))
    : null;
