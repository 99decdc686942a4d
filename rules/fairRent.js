import * as z from 'zod';
import { estimateReply } from './estimates.js';
import { oneOf } from './fields.js';

export const RENT_MARKS = {
  far_below: 'Far below the usual range',
  below: 'Below the usual range',
  within: 'Within the usual range',
  above: 'Above the usual range',
};

/** Under half of the median is how scams are baited. */
export const isFarBelow = (rent, { median }) => rent * 2 < median;

export const rentMarkOf = (rent, range) => {
  if (isFarBelow(rent, range)) return 'far_below';
  if (rent < range.low) return 'below';
  return rent > range.high ? 'above' : 'within';
};

/** A flatmate pays a share, which the rents of whole homes say nothing about. */
export const hasRentRange = ({ kind }) => kind === 'rental';

export const fairRentReply = z.object({
  range: estimateReply
    .pick({ low: true, median: true, high: true, comparables: true })
    .nullable()
    .meta({ description: 'Null for a flatmate listing, or with too few comparables' }),
  mark: oneOf(RENT_MARKS).nullable(),
});
