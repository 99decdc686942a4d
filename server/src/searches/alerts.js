import { links } from '../../../rules/links.js';
import { FURNISHINGS, listingTitle } from '../../../rules/listings.js';
import { formatRupees } from '../../../rules/money.js';
import { addJob } from '../core/jobs.js';
import * as queries from './queries.js';

export const SEARCHES_PER_JOB = 200;

const noticeOf = (listing) => ({
  title: `New match: ${listingTitle(listing)}`,
  body: `${formatRupees(listing.rent)} a month, ${FURNISHINGS[listing.furnishing].toLowerCase()}. It fits a search that you saved.`,
  link: links.listing(listing.id),
  aboutUserId: listing.ownerId,
});

export const createAlerts = ({ db, clock, listings, notifications }) => ({
  /** Has the searches around a live listing tried on it, once `tx` commits. */
  announce: async (tx, { id: listingId }) => {
    await queries.markFirstLive(tx, listingId, clock.now());
    for (const { cell } of await queries.listWatchedCells(tx, listingId)) {
      await addJob(tx, 'alertSeekers', { listingId, cell });
    }
  },

  /** Tries one batch of a cell's searches, and queues the next. */
  alertSeekers: ({ listingId, cell, afterId }) =>
    db.transaction(async (tx) => {
      // Two jobs for one listing could otherwise each wait for a person whom the other has claimed.
      await tx.lock(`alerts:${listingId}`);
      const listing = await listings.find(tx, listingId);
      if (!listing?.isShown) return;

      const batch = { cell, afterId, limit: SEARCHES_PER_JOB };
      const searches = await queries.listCandidates(tx, listing, batch);
      for (const search of searches) {
        if (await queries.claimAlert(tx, search, listingId)) {
          await notifications.send(tx, search.userId, noticeOf(listing));
        }
      }
      if (searches.length === SEARCHES_PER_JOB) {
        await addJob(tx, 'alertSeekers', { listingId, cell, afterId: searches.at(-1).id });
      }
    }),
});
