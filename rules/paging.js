import * as z from 'zod';
import { optional, wholeNumber } from './fields.js';

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

export const pageQuery = z.object({
  cursor: optional(z.string().max(400)),
  limit: optional(wholeNumber({ label: 'limit', min: 1, max: MAX_PAGE_SIZE })).transform(
    (limit) => limit ?? PAGE_SIZE,
  ),
});

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
