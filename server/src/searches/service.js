import { areaLabel } from '../../../rules/areas.js';
import { cellsTouching, centreOf } from '../../../rules/geo.js';
import { filtersOf, MAX_SAVED_SEARCHES } from '../../../rules/searches.js';
import { nearestArea } from '../areas/gazetteer.js';
import { conflict, found } from '../core/errors.js';
import * as queries from './queries.js';

const cellsOf = ({ geohash, radiusKm }) =>
  geohash ? cellsTouching(centreOf(geohash), radiusKm) : [queries.ANYWHERE];

const nameOfCentre = ({ geohash, areaName }) => {
  if (!geohash) return null;
  if (areaName) return areaName;
  const area = nearestArea(centreOf(geohash));
  return area ? areaLabel(area) : 'a chosen spot';
};

export const createSearches = ({ db, clock, accounts }) => ({
  /** Saving the same filters again gives the search that is there. */
  save: async (tx, { id: userId }, input) => {
    await accounts.lockActive(tx, userId);
    const filters = filtersOf(input);
    const same = await queries.findSame(tx, userId, filters);
    if (same) return same;
    if ((await queries.countOwn(tx, userId)).count >= MAX_SAVED_SEARCHES) {
      const message = `You can save ${MAX_SAVED_SEARCHES} searches. Delete one in Profile first.`;
      throw conflict('limit_reached', message);
    }
    const search = { userId, filters, areaName: nameOfCentre(input), createdAt: clock.now() };
    return queries.insertSearch(tx, search, cellsOf(filters));
  },

  list: (user, paging) => queries.pageOfOwn(db, user.id, paging),

  remove: async (user, id) => found(await queries.deleteOwn(db, user.id, id), 'saved search'),
});
