import { found, invalid } from '../core/errors.js';
import { tellTopics } from '../core/topics.js';
import * as queries from './queries.js';

export const createBlocks = ({ db, clock, handedIn }) => ({
  block: ({ id: blockerId }, blockedId) =>
    db.transaction(async (tx) => {
      if (blockerId === blockedId) throw invalid({ id: 'You cannot block yourself.' });
      found(await queries.insertBlock(tx, blockerId, blockedId, clock.now()), 'person');
      await tellTopics(handedIn.onBlock, tx, { blockerId, blockedId, isBlocked: true });
    }),

  unblock: ({ id: blockerId }, blockedId) =>
    db.transaction(async (tx) => {
      await queries.deleteBlock(tx, blockerId, blockedId);
      await tellTopics(handedIn.onBlock, tx, { blockerId, blockedId, isBlocked: false });
    }),

  list: async (user, paging) => {
    const page = await queries.pageOfBlocked(db, user.id, paging);
    return { ...page, items: page.items.map(({ person }) => person) };
  },
});
