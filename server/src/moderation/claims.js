import { CLAIM_LIFETIME } from '../../../rules/moderation.js';
import { shifted } from '../../../rules/time.js';
import * as queries from './queries.js';

/** Claims steer moderators to different cases. They forbid nothing, so none can strand a case. */
export const createClaims = ({ db, clock }) => {
  /** Swaps the moderator's claim for one on the case that `choose(tx, viewer)` gives, if any. */
  const moveClaim = ({ id: moderatorId }, choose) =>
    db.transaction(async (tx) => {
      await tx.lock('case claims');
      const now = clock.now();
      const caseId = (await choose(tx, { moderatorId, now }))?.id ?? null;
      await queries.dropClaim(tx, moderatorId);
      const expiresAt = shifted(now, CLAIM_LIFETIME);
      if (caseId) await queries.insertClaim(tx, { moderatorId, caseId, expiresAt });
      return { caseId };
    });

  return {
    claim: (moderator, id) =>
      moveClaim(moderator, (tx, viewer) => queries.findFreeCase(tx, viewer, { id })),

    /** Past the end of the queue it starts again, with whatever was skipped. */
    claimNext: (moderator, { kind, afterId }) =>
      moveClaim(moderator, async (tx, viewer) => {
        const after = afterId && (await queries.findCase(tx, afterId));
        const later = after && (await queries.findFreeCase(tx, viewer, { kind, after }));
        return later ?? queries.findFreeCase(tx, viewer, { kind });
      }),
  };
};
