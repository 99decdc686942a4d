import * as queries from './queries.js';

export const createAudit = ({ clock }) => ({
  /** `entry` is `{actorId, action, targetType, targetId, subjectId, note}`. */
  record: (tx, entry) => queries.insertEntry(tx, { ...entry, createdAt: clock.now() }),
});
