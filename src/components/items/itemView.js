import { itemHooks } from '../../hooks/items';

/** What the shared publishing components need to know of items. */
export const itemView = {
  hooks: itemHooks,
  routes: { one: 'Item', edit: 'EditItem' },
  priceField: 'price',
  titleOf: ({ title }) => title,
  badgeOf: () => 'Seller verified',
  contextTypeOf: () => 'item',
};

export const CATEGORY_ICONS = {
  furniture: 'sofa-outline',
  appliance: 'fridge-outline',
  electronics: 'laptop',
  household: 'lamp-outline',
};
