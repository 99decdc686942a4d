import { links } from '../../../rules/links.js';
import { listingTitle } from '../../../rules/listings.js';
import {
  checkCaseReply,
  checkWithAddressInput,
  isSamePlace,
  mayBeChecked,
} from '../../../rules/propertyChecks.js';
import { dateInIndia } from '../../../rules/time.js';
import { conflict, invalid, notFound, validated } from '../core/errors.js';
import { queriesFor } from '../publishing/queries.js';
import * as queries from './queries.js';

const listings = queriesFor('listings');
const caseOn = ({ id }) => ({ kind: 'kyc', targetType: 'property_check', targetId: id });

const ownedBy = (user, listing) => {
  if (listing?.ownerId !== user.id || listing.deletedAt) throw notFound('listing');
  return listing;
};

/** Every change to a check is made under its listing's lock, so no edit slips past a decision. */
export const createPropertyChecks = ({ db, clock, media, moderation, notifications, searches }) => {
  const lapse = async (tx, listing) => {
    const check = await queries.lapseStanding(tx, listing.id);
    if (!check) return false;
    await listings.update(tx, listing.id, { propertyVerifiedOn: null });
    await moderation.withdraw(tx, caseOn(check));
    await media.detach(tx, check.id);
    return true;
  };

  const settleAddress = async (tx, listing, input) => {
    if (!listing.address) {
      const { address } = validated(checkWithAddressInput, input);
      return (await listings.update(tx, listing.id, { address })).address;
    }
    if (input.address && !isSamePlace(listing, { ...listing, address: input.address })) {
      throw invalid({ address: 'The listing has another address. Edit the listing to change it.' });
    }
    return listing.address;
  };

  const tellOwner = (tx, listing, notice) =>
    notifications.send(tx, listing.ownerId, { link: links.propertyCheck(listing.id), ...notice });

  return {
    latest: async (user, listingId) => {
      ownedBy(user, await listings.find(db, listingId));
      return { latest: (await queries.findLatest(db, listingId)) ?? null };
    },

    submit: async (tx, user, listingId, input) => {
      const listing = ownedBy(user, await listings.lock(tx, listingId));
      if (!mayBeChecked(listing)) {
        throw conflict('wrong_state', 'Only a rental that you have submitted can be verified.');
      }
      const { documentPaths } = input;
      const check = await queries.insertUnlessStanding(tx, {
        listingId,
        documentPaths,
        ownerId: user.id,
        address: await settleAddress(tx, listing, input),
        submittedAt: clock.now(),
      });
      if (!check) {
        throw listing.propertyVerifiedOn
          ? conflict('already_verified', 'This property is already verified.')
          : conflict('already_pending', 'A document for this property is already under review.');
      }
      await media.attach(tx, {
        recordId: check.id,
        ownerId: user.id,
        fields: { documentPaths },
        purpose: 'kyc',
        audience: 'staff',
      });
      await moderation.open(tx, { ...caseOn(check), subjectId: user.id });
      return check;
    },

    followEdit: async (tx, { noun, before, record }) => {
      if (noun !== 'listing' || isSamePlace(before, record) || !(await lapse(tx, record))) return;
      await tellOwner(tx, record, {
        title: 'Verify your property again',
        body: `${listingTitle(record)} has moved, so your earlier document no longer counts.`,
      });
    },

    followRemoval: (tx, { noun, record }) => noun === 'listing' && lapse(tx, record),

    reviewCase: {
      lock: async (tx, { targetId }) =>
        listings.lock(tx, (await queries.findCheck(tx, targetId))?.listingId),

      describe: async (tx, { targetId }) => {
        const check = await queries.findCheck(tx, targetId);
        const listing = await listings.find(tx, check.listingId);
        return checkCaseReply.parse({ ...listing, ...check, title: listingTitle(listing) });
      },

      decide: async (tx, { targetId }, { approved, note }) => {
        const now = clock.now();
        const outcome = approved
          ? { status: 'approved' }
          : { status: 'rejected', reviewerNote: note };
        const check = await queries.updateCheck(tx, targetId, { ...outcome, reviewedAt: now });
        const listing = await listings.update(tx, check.listingId, {
          propertyVerifiedOn: approved ? dateInIndia(now) : null,
        });
        const notice = approved
          ? { title: 'Your property is verified', body: listingTitle(listing) }
          : { title: "We couldn't verify your property", body: note };
        await tellOwner(tx, listing, notice);
        // Only now can it match a saved search for verified properties.
        if (approved && listing.isShown) await searches.announce(tx, listing);
      },
    },
  };
};
