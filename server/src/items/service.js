import { createSearch } from '../publishing/search.js';
import { createPublishing } from '../publishing/service.js';
import { itemKind } from './kind.js';
import { conditionsFor } from './queries.js';

export const createItems = (parts) => {
  const search = createSearch(parts, itemKind);

  return {
    ...createPublishing(parts, itemKind),
    search: (viewer, query) => search.run(viewer, conditionsFor(query), query),
  };
};
