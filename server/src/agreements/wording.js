import * as z from 'zod';
import { asciiDigits, cleanLine } from '../../../rules/text.js';

const INSTRUCTIONS = [
  'You help to word a residential Leave and License agreement in India, in plain, formal English. Call the parties "the Licensor" and "the Licensee", and the home "the Premises".',
  '"recitals": two or three sentences, saying that the Licensor is entitled to the Premises, that the Licensee has asked to live there for a limited time, and that the Licensor has agreed. Use no names, amounts, dates or numbers.',
  '"clauses": for each of "extraClauses", in order, a title of a few words and the clause reworded. It may be in any Indian language. Keep its meaning and its figures exactly, and add no duty, right or figure.',
  'Write plain text, with no markup or links.',
].join('\n');

const FIGURE_TAG_OR_LINK = /\d+(\.\d+)?|<[^<>]*>?|(https?:|www\.)\S+/gi;
const specificsIn = (text) => asciiDigits(text).replaceAll(',', '').match(FIGURE_TAG_OR_LINK) ?? [];

/** Whether every figure, tag and link in the model's text is also in the user's. */
const addsNothing = (worded, own = '') => {
  const allowed = specificsIn(own);
  return specificsIn(worded).every((specific) => allowed.includes(specific));
};

const sentence = (max) => z.string().overwrite(cleanLine).min(1).max(max);

const taskFor = (clauseCount) => ({
  name: 'agreement',
  instructions: INSTRUCTIONS,
  answer: z.object({
    recitals: z
      .array(sentence(600).refine((recital) => addsNothing(recital)))
      .min(1)
      .max(5),
    clauses: z.array(z.object({ title: sentence(80), text: sentence(1600) })).length(clauseCount),
  }),
});

/**
 * The model's `recitals`, and each extra clause as `{title, text, ownWords?}`. `ownWords` is the
 * user's wording where `text` does not hold it. The model is sent no name, address or amount.
 */
export const askForWording = async (ai, extraClauses) => {
  const { recitals, clauses } = await ai.ask(taskFor(extraClauses.length), { extraClauses });
  return {
    recitals,
    clauses: extraClauses.map((own, index) => {
      const { title, text } = clauses[index];
      if (!addsNothing(`${title} ${text}`, own)) return { title: 'Further term', text: own };
      return {
        title: title.replace(/[.:]$/, ''),
        text,
        ownWords: text.includes(cleanLine(own)) ? undefined : own,
      };
    }),
  };
};
