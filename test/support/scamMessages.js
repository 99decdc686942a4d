import { readdirSync, readFileSync } from 'node:fs';
import { createRandom } from '../../dev/random.js';

// A message's own text decides its side, so adding messages moves none across.
const isHeldOut = (text) => createRandom(`held out/${text}`).chance(1 / 3);

const FIXTURES = new URL('../fixtures/scams/', import.meta.url);

const linesOf = (path) => {
  const [, ...groups] = readFileSync(new URL(path, FIXTURES), 'utf8').trim().split('\n\n# ');
  return groups.flatMap((group) => {
    const [heading, ...texts] = group.split('\n');
    return texts.map((text) => ({ heading, text }));
  });
};

const read = (name) => {
  const [label, batch = 'first'] = name.split('-');
  return linesOf(`${name}.txt`).map((line) => ({ label, batch, ...line }));
};

const messages = ['scam', 'honest', 'scam-later', 'honest-later'].flatMap(read);

export const TUNING = messages.filter(({ text }) => !isHeldOut(text));

/** Only ever counted. Tuning the rules on a miss from here would make the count meaningless. */
export const HELD_OUT = messages.filter(({ text }) => isHeldOut(text));

/** Only ever counted too. Its writer had seen neither the rules nor the other messages. */
export const INDEPENDENT = linesOf('independent.txt').map(({ heading, text }) => ({
  label: heading,
  batch: 'whole',
  text,
}));

/** More messages to tune on, one file for each way of writing. None of them is held out. */
export const VOICES = readdirSync(new URL('voices', FIXTURES)).flatMap((file) =>
  linesOf(`voices/${file}`).map(({ heading, text }) => ({ label: heading, text })),
);
