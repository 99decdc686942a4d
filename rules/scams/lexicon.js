// Each vocabulary maps a concept to its words. `_` joins the words of a phrase and `/` gives a
// choice: "gate/entry_pass" is "gate pass" and "entry pass". The longest phrase wins.
import { BANKING } from './vocabulary/banking.js';
import { GRAMMAR } from './vocabulary/grammar.js';
import { MONEY } from './vocabulary/money.js';
import { PRESSURE } from './vocabulary/pressure.js';
import { RENTING } from './vocabulary/renting.js';

const UNSOUNDED = /['’\p{Cf}]|\u093c/gu;
const HINDI_VARIANTS = { '\u0901': '\u0902', ये: 'ए', यी: 'ई' };

/** Text without the differences that change no word. */
export const levelled = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNSOUNDED, '')
    .replace(/\u0901|ये|यी/g, (variant) => HINDI_VARIANTS[variant]);

const newNode = () => ({ concepts: [], next: new Map() });
const phrases = newNode();
const knownWords = new Set();

const addPhrase = (node, [choices, ...rest], concept) => {
  for (const word of choices.split('/')) {
    knownWords.add(word);
    if (!node.next.has(word)) node.next.set(word, newNode());
    if (rest.length > 0) addPhrase(node.next.get(word), rest, concept);
    else node.next.get(word).concepts.push(concept);
  }
};

export const VOCABULARY = { ...GRAMMAR, ...MONEY, ...BANKING, ...RENTING, ...PRESSURE };
for (const [concept, entries] of Object.entries(VOCABULARY)) {
  for (const entry of levelled(entries).split(/\s+/)) addPhrase(phrases, entry.split('_'), concept);
}

// Spelling is not fixed: "bataiye" and "btaiye" have one outline, as do कूरियर and कुरीयर.
const SOUNDS = {
  ...{ ee: 'i', oo: 'u', ye: 'e', ph: 'f', w: 'v', z: 'j', a: '' },
  ...{ 'ी': 'ि', 'ू': 'ु', 'ॉ': 'ा', 'ै': 'े', न्: 'ं', श: 'स' },
};
const SOUND = /ee|oo|ye|ph|w|z|\Ba\B|ी|ू|ॉ|ै|न्|श/g;
const outlineOf = (word) => word.replace(SOUND, (sound) => SOUNDS[sound]).replace(/(.)\1+/g, '$1');
// A short word is taken as it stands, unless it has lost its first vowel: "jma", "lgte".
const mayBeMisspelt = (word) => /^(?:\D{5,14}|[b-df-hj-np-tv-z]{2}[a-z]{1,2})$/.test(word);
const byOutline = new Map(
  [...knownWords]
    .filter((word) => word.length >= 4)
    .sort((one, other) => other.length - one.length)
    .map((word) => [outlineOf(word), word]),
);

// Only words with no everyday neighbour may be a letter out: "taken" is not "token".
const OFTEN_MISTYPED = `advance deposit payment amount courier visiting registration refundable receive
  transfer military booking verification credited abroad inspection gatepass barcode address`;
const slipsOf = (word) => [
  word,
  ...Array.from(word.slice(1), (_, at) => word.slice(0, at + 1) + word.slice(at + 2)),
];
const bySlip = new Map(
  OFTEN_MISTYPED.split(/\s+/).flatMap((word) => slipsOf(word).map((slip) => [slip, word])),
);

/** The vocabulary's spelling of a word, if it has one. */
export const respelt = (word) => {
  if (knownWords.has(word) || !mayBeMisspelt(word)) return word;
  return (
    byOutline.get(outlineOf(word)) ??
    bySlip.get(slipsOf(word).find((slip) => bySlip.has(slip))) ??
    word
  );
};

/** The concepts of the longest phrase that starts at `words[start]`, and where it ends. */
export const phraseAt = (words, start) => {
  let found = { concepts: [], end: start + 1 };
  let node = phrases.next.get(words[start]);
  for (let end = start + 1; node; end += 1) {
    if (node.concepts.length > 0) found = { concepts: node.concepts, end };
    node = node.next.get(words[end]);
  }
  return found;
};
