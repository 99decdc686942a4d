import { keyOf } from '../../server/src/areas/names.js';
import { groupBy } from './statistics.js';

/** Evens out the ways to write one Indian name in Latin letters: Velachery and Velacheri. */
const soundOf = (name) =>
  keyOf(name)
    .replace(/pore$/, 'pur')
    .replace(/ee|y/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([bdgjkpst])h/g, '$1')
    .replace(/([a-z])\1/g, '$1')
    .replace(/(pur|nagar)a$/, '$1');

const soundsOf = ({ name, spellings = [] }) => [...new Set([name, ...spellings].map(soundOf))];

/** Gives a function that finds, among these places, those that are called like another. */
export const namesakesAmong = (places) => {
  const entries = places.flatMap((place) => soundsOf(place).map((sound) => ({ sound, place })));
  const bySound = groupBy(entries, ({ sound }) => sound);
  return (other) =>
    soundsOf(other).flatMap((sound) => (bySound.get(sound) ?? []).map(({ place }) => place));
};
