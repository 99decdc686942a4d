import { whyClosed } from '../../../rules/moderation.js';
import { conflict, found } from '../core/errors.js';
import { createClaims } from './claims.js';
import { isReported } from './personal.js';
import * as queries from './queries.js';
import { createReading, isInvolved, ownCaseRefusal, topicOf } from './reading.js';
import { createScreening } from './screening.js';

/**
 * Cases for a person to decide. Each topic hands in, for its kind of case:
 * - `lock(tx, case)`, if its own code also changes cases, so that both take locks in one order
 * - `describe(db, case)`: what the moderator is shown
 * - `involved(db, case)`, if others than its subject may neither read nor decide it: their ids
 * - `decide(tx, case, {approved, note, publicSummary})`: applies the decision and tells its subject
 */
export const createModeration = (parts) => {
  const { db, clock, audit, handedIn } = parts;

  return {
    ...createScreening(parts),
    ...createReading(parts),
    ...createClaims(parts),
    isReported,

    /** Opens a case, or adds the reasons to the one already open on that target. */
    open: (tx, { kind, targetType = kind, targetId, subjectId, reasons = [] }) =>
      queries.openOrJoinCase(tx, {
        kind,
        targetType,
        targetId,
        subjectId,
        reasons,
        openedAt: clock.now(),
      }),

    /** Drops the open case on `{kind, targetId}`, whose target has changed or gone. */
    withdraw: (tx, target) => queries.withdrawCase(tx, target, clock.now()),

    decide: (moderator, caseId, { decision, note = null, publicSummary }) =>
      db.transaction(async (tx) => {
        const pending = found(await queries.findCase(tx, caseId), 'case');
        const topic = topicOf(handedIn, pending);
        const isOwn = pending.subjectId === moderator.id;
        if (isOwn || (await isInvolved(tx, topic, pending, moderator))) throw ownCaseRefusal();

        const approved = decision === 'approve';
        await topic.lock?.(tx, pending);
        const decided = await queries.closeCase(tx, caseId, {
          status: approved ? 'approved' : 'rejected',
          note,
          decidedBy: moderator.id,
          decidedAt: clock.now(),
        });
        if (!decided) {
          const closed = found(await queries.findCase(tx, caseId), 'case');
          throw conflict('already_decided', whyClosed(closed));
        }

        await topic.decide(tx, decided, { approved, note, publicSummary });
        const { targetType, targetId, subjectId } = decided;
        const entry = { actorId: moderator.id, action: decision, targetType, targetId, subjectId };
        await audit.record(tx, { ...entry, note });
        return decided;
      }),
  };
};
