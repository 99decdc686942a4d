import { cellsTouching, centreOf } from '../../../rules/geo.js';
import { DEFAULT_RADIUS_KM } from '../../../rules/publishing.js';
import { createSearch } from '../publishing/search.js';
import { createPublishing } from '../publishing/service.js';
import { itemKind } from './kind.js';
import * as queries from './queries.js';
import { goodsAmong, soughtWords } from './words.js';

// Words in more than this share of items fill a page sooner by going through the items in order
// than by fetching every match from the index of words. The wider the search, the more matches.
const commonShareFor = ({ geohash, radiusKm }) =>
  geohash ? (0.35 * DEFAULT_RADIUS_KM) / Math.max(radiusKm, DEFAULT_RADIUS_KM) : 0.005;

export const createItems = (parts) => {
  const search = createSearch(parts, itemKind);

  return {
    ...createPublishing(parts, itemKind),

    search: async (viewer, { q, ...query }) => {
      const conditions = queries.conditionsFor(query);
      if (!q) return search.run(viewer, conditions, query);

      const words = soughtWords(q);
      const goods = query.geohash && goodsAmong(words);
      if (goods) return search.run(viewer, [...conditions, queries.isEachGood(goods)], query);

      if ((await queries.shareWithWords(parts.db, words)) > commonShareFor(query)) {
        return search.run(viewer, [...conditions, queries.hasWordsUnindexed(words)], query);
      }
      const indexed = query.geohash
        ? queries.hasWordsInCells(words, cellsTouching(centreOf(query.geohash), query.radiusKm))
        : queries.hasWords(words);
      return search.run(viewer, [...conditions, indexed], { ...query, byWords: true });
    },
  };
};
