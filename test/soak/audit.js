import { isDeepStrictEqual } from 'node:util';
import { IN_REVIEW } from '../../rules/publishing.js';
import { raw, sql } from '../../server/src/core/sql.js';
import { WRITTEN_TABLES } from './writes.js';

const essenceOf = ({ id, seq, clientId, senderId, text }) => [id, seq, clientId, senderId, text];

/** Holds what was queued and acknowledged, in `sent`, against the database and every phone. */
export const auditMessages = async ({ db, threads, phones, sent }) => {
  const faults = { lost: 0, doubled: 0, reordered: 0, wrongTranscripts: 0 };
  const acknowledged = [...sent.values()].filter(({ id }) => id);
  const stored = new Map();

  for (const thread of threads) {
    const rows = await db.rows(
      sql`select * from messages where thread_id = ${thread.id} order by seq`,
    );
    const latestTurn = {};
    rows.forEach((row, index) => {
      const { turn } = sent.get(row.clientId);
      if (stored.has(row.clientId)) faults.doubled += 1;
      if (row.seq !== index + 1 || turn < latestTurn[row.senderId]) faults.reordered += 1;
      latestTurn[row.senderId] = turn;
      stored.set(row.clientId, essenceOf(row));
    });
    for (const member of thread.members) {
      const held = phones.get(member).messagesIn(thread);
      if (!isDeepStrictEqual(held.map(essenceOf), rows.map(essenceOf)))
        faults.wrongTranscripts += 1;
    }
  }
  for (const message of acknowledged)
    if (!isDeepStrictEqual(stored.get(message.clientId), essenceOf(message))) faults.lost += 1;
  return faults;
};

export const auditWrites = async (db, acknowledged) => {
  const faults = { lost: 0, doubled: 0 };
  for (const table of WRITTEN_TABLES) {
    const ids = acknowledged.filter((write) => write.table === table).map(({ id }) => id);
    const { kept, total } = await db.row(sql`
      select count(*) filter (where id = any(${ids})) as kept, count(*) as total from ${raw(table)}`);
    faults.lost += ids.length - kept;
    faults.doubled += total - kept;
  }
  return faults;
};

/** Listings and items that the AI has not passed and no moderator has been asked about. */
export const countUnreviewed = async (db) => {
  const waiting = await db.rows(sql`
    select id from listings where status = ${IN_REVIEW}
    union select id from items where status = ${IN_REVIEW}
    except select target_id from moderation_cases where status = 'open'`);
  return waiting.length;
};
