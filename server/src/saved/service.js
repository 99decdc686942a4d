import { MAX_SAVED } from '../../../rules/saved.js';
import { conflict, found } from '../core/errors.js';
import * as queries from './queries.js';

export const createSaved = ({ db, clock, accounts, listings }) => ({
  list: (user, paging) => queries.pageOfSaved(db, user, paging),

  ids: (user) => queries.listSavedIds(db, user),

  save: (user, listingId) =>
    db.transaction(async (tx) => {
      await accounts.lockActive(tx, user.id);
      found(await listings.findReadable(tx, user, listingId), 'listing');
      const { ids } = await queries.listSavedIds(tx, user);
      if (ids.length >= MAX_SAVED && !ids.includes(listingId)) {
        throw conflict('limit_reached', `You can save ${MAX_SAVED} listings. Remove one first.`);
      }
      await queries.insertSaved(tx, { userId: user.id, listingId, savedAt: clock.now() });
    }),

  unsave: (user, listingId) => queries.deleteSaved(db, user.id, listingId),
});
