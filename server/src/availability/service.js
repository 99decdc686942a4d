import { ASK_AFTER_DAYS, DAYS_TO_ANSWER } from '../../../rules/availability.js';
import { links } from '../../../rules/links.js';
import { listingTitle } from '../../../rules/listings.js';
import { DAY, shifted } from '../../../rules/time.js';
import { conflict } from '../core/errors.js';
import * as queries from './queries.js';

const STEPS = [
  {
    afterDays: DAYS_TO_ANSWER,
    change: queries.pauseUnanswered,
    title: 'Your listing was paused',
    advice: 'We did not hear from you. If it is still free, resume it.',
  },
  {
    afterDays: ASK_AFTER_DAYS,
    change: queries.markAsked,
    title: 'Is your place still free?',
    advice: `Tell us within ${DAYS_TO_ANSWER} days that it is available, and it stays live.`,
  },
];

export const createAvailability = ({ db, clock, listings, notifications }) => {
  const restart = (tx, { id }) => queries.markConfirmed(tx, id, clock.now());

  const runBatch = ({ afterDays, change, title, advice }) =>
    db.transaction(async (tx) => {
      const now = clock.now();
      const changed = await change(tx, shifted(now, -afterDays * DAY), now);
      for (const listing of changed) {
        await notifications.send(tx, listing.ownerId, {
          title,
          body: `${listingTitle(listing)}. ${advice}`,
          link: links.listing(listing.id),
        });
      }
      return changed.length;
    });

  return {
    restart,

    /** The owner's "yes". Nothing that a seeker reads has changed, so there is no new review. */
    confirm: (user, id) =>
      listings.asOwner(user, id, async (tx, owner, listing) => {
        if (listing.status !== 'active') {
          throw conflict('wrong_state', 'This listing is not live. If it is paused, resume it.');
        }
        await restart(tx, listing);
        return listings.find(tx, id);
      }),

    checkAll: async () => {
      for (const step of STEPS) {
        let count;
        do count = await runBatch(step);
        while (count === queries.LISTINGS_PER_BATCH);
      }
    },
  };
};
