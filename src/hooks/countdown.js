import { useEffect, useReducer } from 'react';
import { SECOND } from '../../rules/time';

/** Whole seconds left until `endsAt` (in ms), ticking down to 0. */
export const useSecondsLeft = (endsAt = 0) => {
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  const left = Math.max(0, Math.ceil((endsAt - Date.now()) / SECOND));

  useEffect(() => {
    const timer = left > 0 && setTimeout(tick, SECOND);
    return () => clearTimeout(timer);
  }, [left, ticks]);

  return left;
};
