import { identifiersOf, lackingToConfirm, REPORT_LIMIT } from '../../../rules/fraud.js';
import { phoneOfUpiId } from '../../../rules/identifiers.js';
import { links } from '../../../rules/links.js';
import { firstNamedIn } from '../../../rules/shield.js';
import { invalid } from '../core/errors.js';
import { tellTopics } from '../core/topics.js';
import { keysOfName } from './names.js';
import * as queries from './queries.js';

const CONFIRMED = {
  title: 'Your fraud report is confirmed',
  body: 'People who look this person up are now warned. Your name is never shown.',
};
const NAMED = {
  title: 'Your number is in the fraud register',
  body: 'A moderator confirmed a report that names it. If that is wrong, you can dispute it.',
};

const assertConfirmable = (report, publicSummary) => {
  const lacking = lackingToConfirm(report);
  if (lacking) throw invalid({ decision: `This report cannot be confirmed without ${lacking}.` });
  if (!publicSummary) throw invalid({ publicSummary: 'Write the summary that everyone will see.' });
  // A search by name masks identifiers, and shows the summary whole.
  if (firstNamedIn(publicSummary)) {
    throw invalid({ publicSummary: 'Leave phone numbers and UPI IDs out of the summary.' });
  }
};

export const createReports = (parts) => {
  const { clock, allowances, accounts, media, moderation, notifications, handedIn } = parts;

  const tell = (tx, userId, notice) =>
    userId && notifications.send(tx, userId, { ...notice, link: links.myFraudReports });

  /**
   * The one place where a report enters or leaves the register. `outcome` is
   * `{status: 'confirmed', publicSummary}` or `{status: 'dismissed', dismissReason}`.
   */
  const settle = async (tx, report, outcome) => {
    const { id: reportId, reporterId, name } = report;
    await queries.updateReport(tx, reportId, { ...outcome, decidedAt: clock.now() });
    const identifiers = identifiersOf(report);
    const userIds = await accounts.idsWithPhones(tx, identifiers);
    const announce = (isConfirmed) =>
      tellTopics(handedIn.onRegisterChange, tx, { userIds, isConfirmed });

    if (outcome.status === 'dismissed') {
      await queries.deleteNameKeys(tx, reportId);
      const title = 'Your fraud report was dismissed';
      await tell(tx, reporterId, { title, body: outcome.dismissReason });
      if (report.status === 'confirmed') await announce(false);
      return;
    }

    const keys = name ? keysOfName(name) : [];
    await queries.insertNameKeys(tx, { keys, identifier: identifiers[0], reportId });
    await tell(tx, reporterId, CONFIRMED);
    for (const id of userIds) await tell(tx, id, NAMED);
    await announce(true);
  };

  /** Opens the case on a report or dispute, and shows its evidence to moderators alone. */
  const sendToReview = async (tx, targetType, { id, evidence }, senderId) => {
    await media.attach(tx, {
      recordId: id,
      ownerId: senderId,
      fields: { evidence },
      purpose: 'evidence',
      audience: 'staff',
    });
    await moderation.open(tx, { kind: 'fraud', targetType, targetId: id, subjectId: senderId });
  };

  return {
    tell,
    sendToReview,
    settle,

    file: async (tx, { id: reporterId }, input) => {
      if (input.phone === (await accounts.lockActive(tx, reporterId)).phone) {
        throw invalid({ phone: 'This is your own number. Enter the one that they used.' });
      }
      await allowances.spend(tx, `fraud-report:${reporterId}`, [REPORT_LIMIT]);
      const report = await queries.insertReport(tx, {
        ...input,
        upiPhone: input.upiId && phoneOfUpiId(input.upiId),
        reporterId,
        createdAt: clock.now(),
      });
      await sendToReview(tx, 'fraud_report', report, reporterId);
      return report;
    },

    decide: (tx, report, { approved, note, publicSummary }) => {
      if (!approved) return settle(tx, report, { status: 'dismissed', dismissReason: note });
      assertConfirmable(report, publicSummary);
      return settle(tx, report, { status: 'confirmed', publicSummary });
    },
  };
};
