import { LRUCache } from 'lru-cache';
import { ACCESS_LIFETIME } from '../../../rules/accounts.js';
import { roomOfUser } from '../core/live.js';
import { tokenHash } from '../core/secrets.js';
import * as queries from './queries.js';

// Nodes tell each other of every change. This bounds the harm if one such message is lost.
const TRUST_MS = 5000;
const CHANGED = 'caller:changed';
const ANYONE = 'anyone';

/** Who holds each access token, remembered briefly so that most requests cost no query. */
export const createCallers = ({ db, clock, live }) => {
  const known = new LRUCache({ max: 20_000, ttl: TRUST_MS });
  // For each look-up under way, the users who have changed since it began.
  const underWay = new Set();
  const noteChange = (userId) => underWay.forEach((changed) => changed.add(userId));

  const forget = ({ userId, sessionId, disconnect }) => {
    noteChange(userId);
    for (const [token, caller] of known.entries()) if (caller.id === userId) known.delete(token);
    if (!disconnect) return;
    const { adapter, sockets } = live.io.sockets;
    for (const socketId of [...(adapter.rooms.get(roomOfUser(userId)) ?? [])]) {
      const socket = sockets.get(socketId);
      if (!sessionId || socket.data.user.sessionId === sessionId) socket.disconnect(true);
    }
  };
  live.on(CHANGED, forget);

  live.afterMissing(async () => {
    noteChange(ANYONE);
    known.clear();
    const sockets = [...live.io.sockets.sockets.values()];
    const sessionOf = (socket) => socket.data.user.sessionId;
    const sessions = await queries.sessionsInGoodStanding(db, sockets.map(sessionOf));
    const welcome = new Set(sessions.map(({ id }) => id));
    for (const socket of sockets) if (!welcome.has(sessionOf(socket))) socket.disconnect(true);
  });

  const lookUp = async (token) => {
    const changed = new Set();
    underWay.add(changed);
    const row = await queries
      .findCaller(db, tokenHash(token))
      .finally(() => underWay.delete(changed));
    if (!row) return null;
    // The row may be stale already, and a socket let in by it would stay open.
    if (changed.has(row.id) || changed.has(ANYONE)) return lookUp(token);

    const caller = { ...row, expiresAt: Date.parse(row.issuedAt) + ACCESS_LIFETIME };
    known.set(token, caller);
    return caller;
  };

  return {
    /** `{id, sessionId, isModerator, isSuspended, hasProfile}`, or null. */
    identify: async (token) => {
      const caller = known.get(token) ?? (await lookUp(token));
      return caller && caller.expiresAt > clock.now() ? caller : null;
    },

    /**
     * Call when what `identify` gives for a user changes. With `disconnect`, their sockets are
     * closed on every node: all of them, or those of `sessionId`.
     */
    announceChange: (tx, change) => tx.afterCommit(() => live.toNodes(CHANGED, change)),
  };
};
