import { readFileSync } from 'node:fs';
import { createRandom } from '../../dev/random.js';

// A message's own text decides its side, so adding messages moves none across.
const isHeldOut = (text) => createRandom(`held out/${text}`).chance(1 / 3);

const read = (name) => {
  const [label, batch = 'first'] = name.split('-');
  const file = new URL(`../fixtures/scams/${name}.txt`, import.meta.url);
  const [, ...groups] = readFileSync(file, 'utf8').trim().split('\n\n# ');
  return groups.flatMap((group) => {
    const [heading, ...texts] = group.split('\n');
    return texts.map((text) => ({ label, batch, heading, text }));
  });
};

const messages = ['scam', 'honest', 'scam-later', 'honest-later'].flatMap(read);

export const TUNING = messages.filter(({ text }) => !isHeldOut(text));

/** Only ever counted. Tuning the rules on a miss from here would make the count meaningless. */
export const HELD_OUT = messages.filter(({ text }) => isHeldOut(text));
