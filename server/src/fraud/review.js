import {
  disputeReply,
  identifiersOf,
  lackingToConfirm,
  reportReply,
} from '../../../rules/fraud.js';
import * as queries from './queries.js';

const MAX_RELATED = 20;

/** What a case is about: one report, or a dispute and the reports that it contests. */
const matterOf = async (db, { targetType, targetId }) =>
  targetType === 'fraud_dispute'
    ? {
        dispute: await queries.findDispute(db, targetId),
        reports: await queries.listDisputedReports(db, targetId),
      }
    : { dispute: null, reports: [await queries.findReport(db, targetId)] };

const shown = (report) => ({ ...reportReply.parse(report), reporter: report.reporter });

/** The `fraud` kind of case. */
export const createReview = ({ accounts }, services) => ({
  // One decision can close other disputes, so fraud decisions take turns.
  lock: (tx) => tx.lock('fraud-decisions'),

  /**
   * - `reports`: the report to decide, or those that the dispute contests, each with its `reporter`
   * - `dispute`: with its `disputer`; null for a report
   * - `related`: other reports, in any state, on the same phone or UPI ID
   * - `reporterRecord`: how the reporter's reports have ended; null for a dispute
   * - `lacking`: what keeps the report from being confirmed, in words, or null
   * - `namedUserIds`: the accounts whose number is named
   */
  describe: async (db, moderationCase) => {
    const { dispute, reports } = await matterOf(db, moderationCase);
    const identifiers = reports.flatMap(identifiersOf);
    const related = await queries.listRelatedReports(db, identifiers, {
      exceptIds: reports.map(({ id }) => id),
      limit: MAX_RELATED,
    });
    return {
      reports: reports.map(shown),
      dispute: dispute && { ...disputeReply.parse(dispute), disputer: dispute.disputer },
      related: related.map(shown),
      reporterRecord: dispute ? null : await queries.countReportsBy(db, reports[0].reporterId),
      lacking: dispute ? null : lackingToConfirm(reports[0]),
      namedUserIds: await accounts.idsWithPhones(db, identifiers),
    };
  },

  involved: async (db, moderationCase) => {
    const { reports } = await matterOf(db, moderationCase);
    const named = await accounts.idsWithPhones(db, reports.flatMap(identifiersOf));
    return [...named, ...reports.map(({ reporterId }) => reporterId)];
  },

  decide: async (tx, decided, verdict) => {
    const { dispute, reports } = await matterOf(tx, decided);
    return dispute
      ? services.disputes.decide(tx, dispute, reports, verdict)
      : services.reports.decide(tx, reports[0], verdict);
  },
});
