import ngeohash from 'ngeohash';
import { line } from './fields.js';

/** Clockwise from north, the order in which ngeohash gives a cell's neighbours. */
export const DIRECTIONS = {
  n: 'North',
  ne: 'North-east',
  e: 'East',
  se: 'South-east',
  s: 'South',
  sw: 'South-west',
  w: 'West',
  nw: 'North-west',
};

/** A cell, then the eight around it in the order of DIRECTIONS: about 3.5 × 1.8 km in all. */
export const neighbourhoodOf = (areaKey) => [areaKey, ...ngeohash.neighbors(areaKey)];

/** For a form, which shows an area by its name and sends its key. */
export const withAreaName = (input) =>
  input.extend({ areaName: line({ missing: 'Choose an area.', max: 200 }) });
