import { LRUCache } from 'lru-cache';
import { centreOf } from '../../../rules/geo.js';
import { nearestArea } from './gazetteer.js';

// A score or a feed names nine cells, and each search for a name reads thousands of places.
const places = new LRUCache({
  max: 50_000,
  memoMethod: (areaKey) => {
    const { name = null, city = null } = nearestArea(centreOf(areaKey)) ?? {};
    return { name, city };
  },
});

/** The locality and city of a cell. Both are null far from any known place. */
export const placeOfCell = (areaKey) => places.memo(areaKey);

/** "Post in Kharadi". */
export const titleInCell = (title, areaKey) =>
  [title, placeOfCell(areaKey).name].filter(Boolean).join(' in ');
