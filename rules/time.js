import { counted } from './text.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `time` (a Date or an ISO string) moved by `ms`, which may be negative. */
export const shifted = (time, ms) => new Date(new Date(time).getTime() + ms);

/** A wait in words, rounded up: "20 seconds", "3 minutes", "5 hours". */
export const describeWait = (seconds) => {
  if (seconds < 90) return counted(seconds, 'second');
  if (seconds < 90 * 60) return counted(Math.ceil(seconds / 60), 'minute');
  return counted(Math.ceil(seconds / 3600), 'hour');
};

/** Whole seconds until a rolling limit has room for one more, given when it was used (in ms). */
export const secondsUntilRoom = (usedAt, { max, per }, now) => {
  const blocking = [...usedAt].sort((a, b) => b - a)[max - 1];
  return blocking === undefined ? 0 : Math.max(0, Math.ceil((blocking + per - now) / SECOND));
};

/** The calendar date in India at `time`, as YYYY-MM-DD. */
export const dateInIndia = (time) =>
  shifted(time, 5.5 * HOUR)
    .toISOString()
    .slice(0, 10);
