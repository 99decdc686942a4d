import { SECOND } from '../../../rules/time.js';
import { invalid, unavailable } from '../core/errors.js';
import { spareThread } from '../core/threads.js';

// Setting type takes time and memory. A thread of its own holds up no request, loads pdfkit and
// the fonts only when a PDF is asked for, and gives their memory back once none is waiting.
const printer = spareThread(new URL('./pdf.js', import.meta.url), 'pdfOf', {
  resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 4 },
});
const PATIENCE = 20 * SECOND;

// pdfkit's work on a word grows with the square of its length.
const LONGEST_WORD = 400;
const hasEndlessWord = ({ text }) => text.split(' ').some(({ length }) => length > LONGEST_WORD);

const cannotPrint = (what) =>
  invalid({ body: `The PDF cannot print ${what}. Change that, or share as text.` });

export const printPdf = async (blocks) => {
  if (blocks.some(({ lines }) => lines.flat().some(hasEndlessWord))) {
    throw cannotPrint(`over ${LONGEST_WORD} characters in a row with no space`);
  }
  const signal = AbortSignal.timeout(PATIENCE);
  const { bytes, unprintable } = await printer.run(blocks, { signal }).catch((error) => {
    if (signal.aborted) throw unavailable('unavailable', 'The PDF took too long. Try again.');
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? cannotPrint('a text this long') : error;
  });
  if (unprintable) throw cannotPrint(`“${unprintable.slice(0, 8).join(' ')}”`);
  return Buffer.from(bytes);
};
