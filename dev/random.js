import { hash } from 'node:crypto';

// The same seed gives the same sequence on every machine, so the demo never changes.
// Hashing keeps neighbouring seeds from giving similar first values.
export const createRandom = (seed) => {
  let draws = 0;

  const next = () => parseInt(hash('sha1', `${seed}/${draws++}`).slice(0, 8), 16) / 2 ** 32;
  const int = (min, max) => min + Math.floor(next() * (max - min + 1));

  return {
    next,
    int,
    pick: (list) => list[int(0, list.length - 1)],
    chance: (probability) => next() < probability,
    shuffle: (list) =>
      list
        .map((value) => ({ value, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ value }) => value),
  };
};
