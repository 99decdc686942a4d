import { namedIn } from '../../../rules/shield.js';
import { findingsOn, wordsOf } from '../../../rules/vetting/index.js';
import { itemKind } from '../items/kind.js';
import { listingKind } from '../listings/kind.js';
import { urlOf } from '../media/service.js';
import { claimPhotos } from './photos.js';
import { findFirstPhoto } from './queries.js';

export const createVetting = ({ db, listings, items, estimates, fraud }) => {
  const sources = { listing: [listings, listingKind], item: [items, itemKind] };

  // Read afresh for each view, so that nothing of an erased account stays in another's case.
  const describeFirst = async (id) => {
    const first = await findFirstPhoto(db, id);
    if (!first) return null;
    const [service, kind] = sources[first.noun];
    const record = await service.find(db, first.recordId);
    if (!record) return null;
    const url = urlOf(first.mediaId);
    return {
      url: !record.deletedAt && record.photos.includes(url) ? url : null,
      uploadedAt: first.uploadedAt,
      ownerName: first.ownerName,
      title: kind.titleOf(record),
      price: record[kind.priceField],
      state: record.deletedAt ? 'Deleted' : kind.lifecycle.statuses[record.status],
    };
  };

  const withFirst = async ({ firstId, ...copy }) => ({
    ...copy,
    first: await describeFirst(firstId),
  });

  return {
    /** The findings on a listing or an item. It asks no AI. */
    inspect: async (noun, record) =>
      findingsOn(noun, record, {
        copies: await claimPhotos(db, noun, record),
        range: await estimates.rangeAround(record),
        confirmed: await fraud.confirmedAmong(db, namedIn({ text: wordsOf(record) })),
      }),

    /** Findings as a moderator sees them: each copied photo has its `first` beside it. */
    describe: (findings) =>
      Promise.all(
        findings.map(async ({ copies, ...finding }) => ({
          ...finding,
          ...(copies && { copies: await Promise.all(copies.map(withFirst)) }),
        })),
      ),
  };
};
