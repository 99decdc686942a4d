import { line } from './fields.js';
import { asciiDigits } from './text.js';

// A name shows beside everything a person posts and is not moderated, so it holds no number or id.
export const personName = line({ missing: 'Enter your name.', max: 80 }).refine(
  (name) => /\p{L}/u.test(name) && !/@|(\d\D*){7}/.test(asciiDigits(name)),
  'Enter your name in letters, without a phone number or email.',
);

const TITLE = /^(mr|mrs|ms|miss|dr|prof|adv|shri|sri|smt|md|mohd|श्री|श्रीमती|डॉ)\.?$/i;

/** The one word of a name that others see. A title is passed over unless only a surname follows. */
export const firstNameOf = (name) => {
  const words = name
    .replace(/\.(?=\p{L})/gu, '. ')
    .split(/[, ]+/)
    .filter(Boolean);
  return words.length > 2 && TITLE.test(words[0]) ? words[1] : words[0];
};
