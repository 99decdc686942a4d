import { createSearch } from '../publishing/search.js';
import { createPublishing } from '../publishing/service.js';
import { listingKind } from './kind.js';
import { conditionsFor } from './queries.js';

export const createListings = (parts) => {
  const search = createSearch(parts, listingKind);

  return {
    ...createPublishing(parts, listingKind),
    search: (viewer, query) => search.run(viewer, conditionsFor(query), query),
  };
};
