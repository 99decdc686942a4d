import { DISPUTE_LIMIT, identifiersOf } from '../../../rules/fraud.js';
import { conflict, forbidden, notFound } from '../core/errors.js';
import * as queries from './queries.js';

const KEPT = {
  title: 'The entry that you disputed stays',
  body: 'A moderator read your side, and found that the evidence still supports it. If you have more to show, dispute it again.',
};
const REMOVED = {
  title: 'The entry that you disputed is removed',
  body: 'It no longer shows in the fraud register.',
};
// The moderator's own words answer the disputer, and may tell of them.
const DISMISSED = {
  status: 'dismissed',
  dismissReason: 'The entry was disputed, and a moderator removed it after a second look.',
};

export const createDisputes = ({ clock, allowances, accounts, moderation }, reports) => {
  const close = async (tx, { id, disputerId }, status, notice) => {
    await queries.updateDispute(tx, id, { status, decidedAt: clock.now() });
    await reports.tell(tx, disputerId, notice);
  };

  return {
    file: async (tx, { id: disputerId }, { entryId, ...input }) => {
      const { phone, badge } = await accounts.lockActive(tx, disputerId);
      await allowances.spend(tx, `fraud-dispute:${disputerId}`, [DISPUTE_LIMIT]);
      const lead = await queries.findReport(tx, entryId);
      if (lead?.status !== 'confirmed') throw notFound('entry');

      const entry = await queries.listConfirmedReports(tx, identifiersOf(lead));
      const isOwnNumber = entry.flatMap(identifiersOf).includes(phone);
      if (!isOwnNumber && !badge) {
        throw forbidden(
          'not_entitled',
          'To dispute this entry, sign in with the number that it names, or verify your ID.',
        );
      }

      // Someone who is named contests all that names them, and nothing that names only others.
      const contested = isOwnNumber ? await queries.listConfirmedReports(tx, [phone]) : entry;
      const reportIds = [...new Set(contested.map(({ id }) => id))];
      if (await queries.findPendingDispute(tx, { disputerId, reportIds })) {
        throw conflict('already_disputed', 'Your dispute of this entry is already under review.');
      }
      const dispute = await queries.insertDispute(tx, {
        ...input,
        disputerId,
        reportIds,
        isOwnNumber,
        entryName: lead.name,
        createdAt: clock.now(),
      });
      await reports.sendToReview(tx, 'fraud_dispute', dispute, disputerId);
      return dispute;
    },

    /** As with reported content, approving keeps the entry and rejecting removes it. */
    decide: async (tx, dispute, contested, { approved, note }) => {
      if (approved) return close(tx, dispute, 'kept', KEPT);

      await close(tx, dispute, 'removed', { ...REMOVED, body: note });
      const standing = contested.filter(({ status }) => status === 'confirmed');
      for (const report of standing) await reports.settle(tx, report, DISMISSED);
      for (const moot of await queries.listMootDisputes(
        tx,
        standing.map(({ id }) => id),
      )) {
        await moderation.withdraw(tx, { kind: 'fraud', targetId: moot.id });
        await close(tx, moot, 'removed', REMOVED);
      }
    },
  };
};
