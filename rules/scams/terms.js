import { asciiDigits } from '../text.js';
import { levelled, phraseAt, respelt } from './lexicon.js';

// A full stop inside "Rs.750" or "O.T.P" ends no sentence.
const PIECE =
  /\b(?:1st|0tp|b4)\b|[a-z]+|\p{Nd}+(?:,\p{Nd}+)*(?:k\b)?|[\p{L}\p{M}]+|[₹,;:!?।\n]|(?<!\brs)\.(?![a-z\d])/gu;
const ENDS_SENTENCE = new Set('.!?।\n');
const ENDS_CLAUSE = new Set(',;:');
const STARTS_WITH_DIGIT = /^\p{Nd}/u;
// Sums are round. A flat's number, a year and a PIN code seldom are.
const SUM = /^(?:[1-9]\d?,?\d?(?:\d0|[49]9)|[\d,]{1,6}000|\d+k)$/;
const FIGURE = /^\d{4,6}$/;

const conceptsOfNumber = (digits) => {
  if (SUM.test(digits)) return ['sum'];
  return FIGURE.test(digits) ? ['figure'] : null;
};

/**
 * A text as sentences, each `{terms, isQuestion}`. A term is a word or phrase:
 * `{concepts, clause, sentence}`.
 */
export const sentencesOf = (text) => {
  const words = (levelled(text).match(PIECE) ?? []).map(respelt);
  const sentences = [];
  let terms = [];
  let clause = 0;

  for (let at = 0; at < words.length;) {
    const word = words[at];
    const { concepts, end } = phraseAt(words, at);
    at = end;
    if (ENDS_SENTENCE.has(word)) {
      if (terms.length > 0) sentences.push({ terms, isQuestion: word === '?' });
      terms = [];
      clause += 1;
    } else if (ENDS_CLAUSE.has(word)) {
      clause += 1;
    } else {
      if (concepts.includes('pause')) clause += 1;
      const ofNumber = STARTS_WITH_DIGIT.test(word) && conceptsOfNumber(asciiDigits(word));
      terms.push({ concepts: ofNumber || concepts, clause, sentence: sentences.length });
    }
  }
  return terms.length > 0 ? [...sentences, { terms, isQuestion: false }] : sentences;
};
