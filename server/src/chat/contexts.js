import { availabilityOf, CONTEXT_TYPES } from '../../../rules/chat.js';
import { itemKind } from '../items/kind.js';
import { listingKind } from '../listings/kind.js';
import { findContexts } from './queries.js';

const KINDS = { listing: listingKind, item: itemKind };

export const kindOf = ({ contextType }) => KINDS[CONTEXT_TYPES[contextType]];

const summarise = (thread, record) => ({
  availability: availabilityOf(record),
  title: record?.approvedTitle ?? null,
  price: record?.isShown ? record.price : null,
  photo: record?.isShown ? record.photo : null,
});

const hasLostOwner = ({ side, other }) => side === 'asker' && !other;

/** For each thread, what its members may still see of its listing or item. */
export const contextsOf = async (db, threads) => {
  const records = new Map();
  for (const kind of new Set(threads.map(kindOf))) {
    const ids = threads.filter((one) => kindOf(one) === kind).map((one) => one.contextId);
    for (const record of await findContexts(db, kind, ids)) records.set(record.id, record);
  }
  return threads.map((thread) =>
    summarise(thread, hasLostOwner(thread) ? null : records.get(thread.contextId)),
  );
};
