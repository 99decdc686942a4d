import {
  CATEGORIES,
  CONDITIONS,
  itemChanges,
  itemInput,
  itemLifecycle,
  itemQuery,
  itemReply,
  ownItemReply,
} from '../../../rules/items.js';
import { formatRupees } from '../../../rules/money.js';
import { indexedWords } from './words.js';

/** What the shared publishing code needs to know of items. */
export const itemKind = {
  table: 'items',
  priceField: 'price',
  lifecycle: itemLifecycle,
  input: itemInput,
  changes: itemChanges,
  query: itemQuery,
  publicReply: itemReply,
  ownReply: ownItemReply,
  derive: (item) => ({ words: indexedWords(item) }),
  titleOf: ({ title }) => title,
  textOf: ({ title, category, condition, price, areaName, description }) =>
    [
      title,
      `${CATEGORIES[category]} in ${areaName}. ${CONDITIONS[condition]}, ${formatRupees(price)}.`,
      description,
    ].join('\n'),
};
