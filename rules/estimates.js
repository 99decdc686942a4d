import * as z from 'zod';
import { oneOf, timestamp, uuid } from './fields.js';
import { FURNISHINGS, listingInput, TYPES } from './listings.js';

export const COMPARABLE_KM = 2;
export const COMPARABLE_DAYS = 90;
export const MIN_COMPARABLES = 5;
export const DEMAND_DAYS = 30;
/** Inquiries for each listing: fewer is low demand, more is high. */
export const MEDIUM_DEMAND = { from: 2, to: 5 };

export const DEMANDS = { low: 'Low demand', medium: 'Medium demand', high: 'High demand' };

export const ESTIMATE_DISCLAIMER =
  'This is an estimate, not a valuation or an offer. The rent that you agree may differ with the building, the floor and the state of the home.';

export const demandOf = ({ inquiries, comparables }) => {
  if (comparables === 0 || inquiries < MEDIUM_DEMAND.from * comparables) return 'low';
  return inquiries > MEDIUM_DEMAND.to * comparables ? 'high' : 'medium';
};

const { areaName, lat, lon, type, furnishing, sqft } = listingInput.shape;

export const estimateInput = z.object({ areaName, lat, lon, type, furnishing, sqft });

const rentRange = z.object({ low: z.number(), median: z.number(), high: z.number() });

export const estimateReply = rentRange.extend({
  id: uuid,
  userId: uuid,
  areaName: z.string(),
  lat: z.number(),
  lon: z.number(),
  type: oneOf(TYPES),
  furnishing: oneOf(FURNISHINGS),
  sqft: z.number().nullable(),
  demand: oneOf(DEMANDS),
  comparables: z.number(),
  lowConfidence: z.boolean().meta({ description: "The range is the AI's" }),
  littleData: z.boolean().meta({ description: 'No listing to measure demand by' }),
  tailored: rentRange.nullable().meta({ description: 'For this furnishing, size and spot' }),
  createdAt: timestamp,
});
