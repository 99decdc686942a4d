import * as z from 'zod';
import { RENT_BOUNDS } from '../../../rules/fields.js';

const rent = z.int().min(RENT_BOUNDS.min).max(RENT_BOUNDS.max);

/** What the AI is asked where there are too few listings to count from. */
export const GUESS_RENT = {
  name: 'estimate',
  answer: z
    .object({ low: rent, median: rent, high: rent })
    .refine(({ low, median, high }) => low <= median && median <= high),
  instructions: [
    'You estimate the monthly rent of a home in India from its locality, position and type. For a PG or a room, estimate the rent of one person.',
    '"knownRents" are the few rents of that type listed nearest to it, each with its distance in km.',
    'Give the 25th percentile as "low", the "median", and the 75th percentile as "high", in whole rupees.',
  ].join('\n'),
};
