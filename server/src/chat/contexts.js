import { availabilityOf, CONTEXT_TYPES } from '../../../rules/chat.js';
import { listingTitle } from '../../../rules/listings.js';
import { findContexts } from './queries.js';

const SOURCES = {
  listing: {
    table: 'listings',
    columns: 'kind, type, area_name, rent as price',
    titleOf: listingTitle,
    contextTypeOf: ({ kind }) => (kind === 'flatmate' ? 'flatmate' : 'listing'),
  },
  item: {
    table: 'items',
    columns: 'title, price',
    titleOf: ({ title }) => title,
    contextTypeOf: () => 'item',
  },
};

export const sourceOf = ({ contextType }) => SOURCES[CONTEXT_TYPES[contextType]];

const summarise = (thread, record) => ({
  availability: availabilityOf(record),
  title: record ? sourceOf(thread).titleOf(record) : null,
  price: record?.isShown ? record.price : null,
  photo: record?.isShown ? record.photo : null,
});

const hasLostOwner = ({ side, other }) => side === 'asker' && !other;

/** For each thread, what its members may still see of its listing or item. */
export const contextsOf = async (db, threads) => {
  const records = new Map();
  for (const source of new Set(threads.map(sourceOf))) {
    const ids = threads.filter((one) => sourceOf(one) === source).map((one) => one.contextId);
    for (const record of await findContexts(db, source, ids)) records.set(record.id, record);
  }
  return threads.map((thread) =>
    summarise(thread, hasLostOwner(thread) ? null : records.get(thread.contextId)),
  );
};
