import { itemLifecycle } from '../../rules/items';
import { createPublishingHooks } from './publishing';

export const itemHooks = createPublishingHooks('items', itemLifecycle);
