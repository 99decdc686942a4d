import { REFRESH_LIFETIME } from '../../../rules/accounts.js';
import { shifted } from '../../../rules/time.js';
import { signedOut } from '../core/errors.js';
import { randomToken, tokenHash } from '../core/secrets.js';
import { createCallers } from './callers.js';
import * as queries from './queries.js';

// Replies get lost, so the token used last stays good until one of its successors is used.
const isCurrent = ({ id, parentId, lastUsedTokenId }) =>
  id === lastUsedTokenId || parentId === lastUsedTokenId;

export const createSessions = (parts) => {
  const { db, clock } = parts;
  const callers = createCallers(parts);

  const issueTokens = async (tx, sessionId, parentId) => {
    const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
    await queries.insertTokens(tx, {
      sessionId,
      parentId,
      accessHash: tokenHash(tokens.accessToken),
      refreshHash: tokenHash(tokens.refreshToken),
      issuedAt: clock.now(),
    });
    return tokens;
  };

  const endSession = async (tx, { sessionId, userId }) => {
    await queries.deleteSession(tx, sessionId);
    callers.announceChange(tx, { userId, sessionId, disconnect: true });
  };

  return {
    ...callers,

    begin: async (tx, userId, pushToken) => {
      const { id } = await queries.insertSession(tx, {
        userId,
        pushToken,
        refreshedAt: clock.now(),
      });
      return issueTokens(tx, id, null);
    },

    refresh: async (refreshToken) => {
      const tokens = await db.transaction(async (tx) => {
        const token = await queries.lockByRefreshToken(tx, tokenHash(refreshToken));
        if (!token || shifted(token.issuedAt, REFRESH_LIFETIME) <= clock.now()) return null;
        // A spent token in use means that someone has a copy.
        if (!isCurrent(token)) return endSession(tx, token);
        await queries.markUsed(tx, token, clock.now());
        return issueTokens(tx, token.sessionId, token.id);
      });
      if (!tokens) throw signedOut();
      return tokens;
    },

    end: (refreshToken) =>
      db.transaction(async (tx) => {
        const token = await queries.lockByRefreshToken(tx, tokenHash(refreshToken));
        if (token) await endSession(tx, token);
      }),

    sweep: () => queries.deleteOlderThan(db, shifted(clock.now(), -REFRESH_LIFETIME)),
  };
};
