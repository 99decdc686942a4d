import { RateLimiterMemory } from 'rate-limiter-flexible';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { tooOften } from './errors.js';

/** Calls a minute: for one user, or for one address before signing in. */
export const RATES = {
  read: 1200,
  write: 300,
  upload: 120,
  search: 90,
  tool: 90,
  socket: 600,
  open: 6000,
  connect: 12_000,
};

/** Ordinary request rates, counted in this node's memory. */
export const createRates = ({ clock }) => {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([rate, points]) => [
      rate,
      new RateLimiterMemory({ points, duration: MINUTE / SECOND }),
    ]),
  );

  return {
    count: (rate, caller) => {
      // The minute is part of the key, so that limits follow the clock that was handed in.
      const now = clock.now().getTime();
      return limiters[rate].consume(`${caller}:${Math.floor(now / MINUTE)}`).catch(() => {
        const wait = Math.ceil((MINUTE - (now % MINUTE)) / SECOND);
        throw tooOften('That was too many requests at once.', wait);
      });
    },
  };
};
