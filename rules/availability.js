import { DAY, shifted } from './time.js';

export const ASK_AFTER_DAYS = 30;
export const DAYS_TO_ANSWER = 7;

/** When a listing will be paused unless its owner says that it is still free, or null. */
export const answerDueAt = ({ status, availabilityAskedAt }) =>
  status === 'active' && availabilityAskedAt
    ? shifted(availabilityAskedAt, DAYS_TO_ANSWER * DAY)
    : null;
