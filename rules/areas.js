import * as z from 'zod';
import { latitude, line, longitude, optional } from './fields.js';
import { pageQuery } from './paging.js';

export const areaSearchQuery = z.object({
  q: line({ missing: 'Type a locality, town or PIN code.', max: 100 }),
  city: optional(line({ max: 80 })),
  limit: pageQuery.shape.limit,
});

export const citySearchQuery = z.object({
  q: line({ min: 0, max: 100 }).default(''),
  limit: pageQuery.shape.limit,
});

export const positionQuery = z.object({ lat: latitude, lon: longitude });

export const areaReply = z.object({
  name: z.string(),
  city: z.string(),
  state: z.string(),
  lat: z.number(),
  lon: z.number(),
  geohash: z.string(),
  areaKey: z.string(),
});

export const isWholeCity = ({ name, city }) => name === city;

/** "Kharadi, Pune", or just "Pune" for a city itself. */
export const areaLabel = (area) => (isWholeCity(area) ? area.name : `${area.name}, ${area.city}`);
