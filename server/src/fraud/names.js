// A name is filed under every key that a search might ask for, so that a loose match is a few
// short index reads at any size of register.
import { wordsOf } from '../areas/names.js';

const TITLES = new Set(
  'mr mrs ms miss dr prof adv shri sri smt ji sir col capt captain major lt श्री श्रीमती डॉ जी'.split(
    ' ',
  ),
);
const MAX_WORDS = 5;
// One slip in a shorter name is more likely to be another name.
const SHORTEST_WITH_A_SLIP = 5;

// Unicode lays out nine Indian scripts alike, so one table, by place in the block, reads them all.
const from = (start, sounds) => sounds.split(' ').map((sound, index) => [start + index, sound]);
const CONSONANTS = new Map(
  from(0x15, 'k k g g n ch ch j j n t t d d n t t d d n n p f b b m y r r l l l v s s s h'),
);
const VOWELS = 'a i i u u ri li e e e ai o o o au';
const VOWEL_SIGNS = new Map([...from(0x3e, VOWELS), [0x4d, '']]);
const OTHER_SOUNDS = new Map([...from(0x01, 'n n'), ...from(0x05, `a ${VOWELS}`), [0x70, 'n']]);
const placeOf = (letter) => letter.charCodeAt(0) & 0x7f;

const inLatin = (word) =>
  word.replace(/[\u0900-\u0d7f]/g, (letter, at) => {
    const place = placeOf(letter);
    if (!CONSONANTS.has(place)) return VOWEL_SIGNS.get(place) ?? OTHER_SOUNDS.get(place) ?? '';
    const carriesVowel = at + 1 < word.length && !VOWEL_SIGNS.has(placeOf(word[at + 1]));
    return CONSONANTS.get(place) + (carriesVowel ? 'a' : '');
  });

const SAME_SOUNDS = {
  ee: 'i',
  oo: 'u',
  ou: 'au',
  ph: 'f',
  ck: 'k',
  q: 'k',
  w: 'v',
  x: 'ks',
  y: 'i',
  z: 'j',
};
const VARIANT = new RegExp(Object.keys(SAME_SOUNDS).join('|'), 'g');

/** Lakshmi, Laxmee and लक्ष्मी all give "laksmi". */
const soundOf = (word) =>
  inLatin(word)
    .replace(VARIANT, (spelling) => SAME_SOUNDS[spelling])
    .replace(/(?<=[^aeiou])h/g, '')
    .replace(/(\D)\1+/gu, '$1');

const soundsOf = (name) => {
  const words = wordsOf(name);
  const telling = words.filter((word) => word.length > 1 && !TITLES.has(word));
  return (telling.length > 0 ? telling : [words.join('')]).slice(0, MAX_WORDS).map(soundOf);
};

const pairsOf = (sounds) =>
  sounds.flatMap((first, at) => sounds.slice(at + 1).map((second) => first + second));

// Two spellings one slip apart share a key once each may lose a letter.
const slipKeysOf = (form) => {
  const letters = [...form];
  if (letters.length < SHORTEST_WITH_A_SLIP) return [`~${form}`];
  return [form, ...letters.map((_, at) => letters.toSpliced(at, 1).join(''))].map(
    (key) => `~${key}`,
  );
};

/** The keys to file a name under: each word, and each two words in either order. */
export const keysOfName = (name) => {
  const sounds = soundsOf(name);
  const forms = [...sounds, ...pairsOf(sounds)];
  return [...new Set([...forms, ...pairsOf(sounds.toReversed()), ...forms.flatMap(slipKeysOf)])];
};

const LAST_CHARACTER = '\u{10ffff}';

/** Ranges of keys to search: those that `start` as the name does, and those one `slip` from it. */
export const keyRangesFor = (name) => {
  const [first, ...rest] = soundsOf(name);
  if (!first) return { start: [], slip: [] };
  const forms = rest.length > 0 ? rest.map((other) => first + other) : [first];
  const reversed = rest.map((other) => other + first);
  return {
    start: forms.map((form) => [form, form + LAST_CHARACTER]),
    slip: [...forms, ...reversed].flatMap(slipKeysOf).map((key) => [key, key]),
  };
};
