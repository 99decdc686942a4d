import { plotOf } from './order.js';
import { means, meantTermsOf } from './sense.js';
import { sentencesOf } from './terms.js';

// The rules ask about the same few strings for every message.
const splits = new Map();
const choicesIn = (wanted) =>
  splits.get(wanted) ?? splits.set(wanted, wanted.split(' ')).get(wanted);

/**
 * Reads a text once, and answers the rules' questions about it. Each `wanted` is a concept, or
 * several with spaces between, of which any will do. Distances are in words and phrases.
 */
export const readMessage = (text) => {
  const terms = meantTermsOf(sentencesOf(text));
  const present = new Set();
  for (const { concepts } of terms) for (const concept of concepts) present.add(concept);

  const hasOne = (wanted) => choicesIn(wanted).some((concept) => present.has(concept));

  const runs = (steps, isClose) => {
    if (!steps.every(hasOne)) return false;
    // Where each step was last reached. The latest is always the best to go on from.
    const reached = [];
    return terms.some((term, at) => {
      for (let step = Math.min(reached.length, steps.length - 1); step >= 0; step -= 1) {
        const follows = step === 0 || isClose(reached[step - 1], at);
        if (follows && means(term, choicesIn(steps[step]))) reached[step] = at;
      }
      return reached.length === steps.length;
    });
  };

  const inClause = (distance, ...steps) =>
    runs(steps, (from, to) => to - from <= distance && terms[from].clause === terms[to].clause);

  return {
    plot: plotOf(terms),
    /** How many of them are somewhere in the text. */
    count: (...wanted) => wanted.filter(hasOne).length,
    /** Each is somewhere in the text. */
    has: (...wanted) => wanted.every(hasOne),
    /** They come in this order, each within `distance` of the last. */
    inOrder: (distance, ...steps) => runs(steps, (from, to) => to - from <= distance),
    /** The same, within one clause. */
    inClause,
    /** The two are in one clause, in either order. */
    near: (distance, one, other) =>
      inClause(distance, one, other) || inClause(distance, other, one),
  };
};
