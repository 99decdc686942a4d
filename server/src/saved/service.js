import { MAX_SAVED } from '../../../rules/saved.js';
import { conflict, found } from '../core/errors.js';
import * as queries from './queries.js';

export const createSaved = ({ db, clock, listings }) => ({
  list: (user, paging) => queries.pageOfSaved(db, user, paging),

  ids: (user) => queries.listSavedIds(db, user),

  save: async (user, listingId) => {
    found(await listings.findReadable(db, user, listingId), 'listing');
    const { ids } = await queries.listSavedIds(db, user);
    if (ids.length >= MAX_SAVED && !ids.includes(listingId)) {
      throw conflict('limit_reached', `You can save ${MAX_SAVED} listings. Remove one first.`);
    }
    await queries.insertSaved(db, { userId: user.id, listingId, savedAt: clock.now() });
  },

  unsave: (user, listingId) => queries.deleteSaved(db, user.id, listingId),
});
