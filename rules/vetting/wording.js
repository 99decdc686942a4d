import { levelled } from '../scams/lexicon.js';
import { asciiDigits } from '../text.js';

const SENTENCE_END = /[!?।\n|•]|(?<!\b(?:rs|mr|mrs|dr|st))\.(?!\d)/iu;
const PIECE = /[\p{L}\p{M}]+|\d+(?:[,.]\d+)*|[,;()]|(?<= )-(?= )/gu;
const LONGEST_PHRASE = 3;

const spellingsOf = ([choices, ...rest]) =>
  choices
    .split('/')
    .flatMap((word) => (rest.length > 0 ? spellingsOf(rest).map((end) => `${word} ${end}`) : word));

const plainMeaning = (piece) => {
  if (/^\d/.test(piece)) return piece === '0' ? 'none' : 'number';
  if (piece === '-') return 'dash';
  return /^[,;()]/.test(piece) ? 'comma' : 'word';
};

/**
 * Makes a reader that gives a text's sentences as `{quote, gist}`. A gist has each word's meaning
 * and then a space, so that "No Muslims, sorry" may be " no group comma word ". `vocabulary` maps a
 * meaning to its words, where `_` joins a phrase and `/` gives a choice. What is `filler` is dropped.
 */
export const createReader = (vocabulary) => {
  const meanings = new Map(
    Object.entries(vocabulary).flatMap(([meaning, entries]) =>
      levelled(entries)
        .split(/\s+/)
        .flatMap((entry) => spellingsOf(entry.split('_')))
        .map((phrase) => [phrase, meaning]),
    ),
  );

  const gistOf = (sentence) => {
    const pieces = levelled(asciiDigits(sentence)).match(PIECE) ?? [];
    let gist = ' ';
    for (let at = 0; at < pieces.length;) {
      const phrase = pieces.slice(at, at + LONGEST_PHRASE);
      while (phrase.length > 1 && !meanings.has(phrase.join(' '))) phrase.pop();
      const meaning = meanings.get(phrase.join(' ')) ?? plainMeaning(phrase[0]);
      if (meaning !== 'filler') gist += `${meaning} `;
      at += phrase.length;
    }
    return gist;
  };

  return (text) =>
    text
      .split(SENTENCE_END)
      .map((sentence) => ({ quote: sentence.trim(), gist: gistOf(sentence) }));
};

/** A pattern over gists. Every repeat in `shapes` is bounded, which keeps the search linear. */
export const anyOf = (...shapes) => new RegExp(`(?<= )(?:${shapes.join('|')})`, 'g');

/** The first sentence that has a `telling` shape once its `harmless` ones are struck out. */
export const quoteOf = (sentences, { harmless, telling }) =>
  sentences.find(({ gist }) => gist.replace(harmless, 'word ').search(telling) >= 0)?.quote;
