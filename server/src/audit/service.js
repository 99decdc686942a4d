import * as queries from './queries.js';

const HISTORY_LENGTH = 8;

export const createAudit = ({ db, clock }) => ({
  /** `entry` is `{actorId, action, targetType, targetId, subjectId, note}`. */
  record: (tx, entry) => queries.insertEntry(tx, { ...entry, createdAt: clock.now() }),

  list: (reader, query) => queries.pageOfEntries(db, { ...query, readerId: reader.id }),

  /** What moderators last decided about a person. */
  historyOf: async (subjectId) => {
    const query = { subjectId, exceptAction: 'view_document', limit: HISTORY_LENGTH };
    return (await queries.pageOfEntries(db, query)).items;
  },
});
