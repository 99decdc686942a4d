import { FLAG_TARGETS } from '../../../../rules/flags';
import { REASONS } from '../reasons';
import ChatEvidence from './ChatEvidence';
import ContentEvidence from './ContentEvidence';
import FraudEvidence from './FraudEvidence';
import ItemEvidence from './ItemEvidence';
import KycEvidence from './KycEvidence';
import ListingEvidence from './ListingEvidence';
import PersonEvidence from './PersonEvidence';
import PropertyCheckEvidence from './PropertyCheckEvidence';

const refusal = (title, outcome, reasons) => ({
  title,
  outcome,
  asks: { field: 'note', label: 'The reason that they are told', reasons },
});

const submitted = (reasons, look) => ({
  tone: 'info',
  approve: { title: 'Approve', outcome: 'Approved' },
  reject: refusal('Reject', 'Rejected', reasons),
  ...look,
});

const reported = (targetType, icon, reasons) => ({
  name: `Flagged ${FLAG_TARGETS[targetType]}`,
  icon,
  tone: 'caution',
  subject: 'Posted by',
  Evidence: ContentEvidence,
  approve: { title: 'Keep', outcome: 'Kept' },
  reject: refusal('Take down', 'Taken down', reasons),
});

const reportedConduct = (name, icon, Evidence) => ({
  name,
  icon,
  tone: 'caution',
  subject: 'Person reported',
  Evidence,
  approve: { title: 'No action', outcome: 'No action' },
  reject: refusal('Warn', 'Warned', REASONS.conduct),
});

/**
 * Every type of case, by kind and target type. `Evidence` draws the `details` that the server's
 * topic gives, and `subject` heads the person beside it. A decision that `asks` for words opens a
 * ReasonForm with those props; any other is made at once.
 */
const CASE_TYPES = {
  kyc: {
    kyc: submitted(REASONS.kyc, {
      name: 'Verification',
      icon: 'card-account-details-outline',
      subject: 'Applicant',
      Evidence: KycEvidence,
    }),
    property_check: submitted(REASONS.propertyCheck, {
      name: 'Property check',
      icon: 'shield-home-outline',
      subject: 'Owner',
      Evidence: PropertyCheckEvidence,
    }),
  },
  listing: {
    listing: submitted(REASONS.listing, {
      name: 'Listing',
      icon: 'home-outline',
      subject: 'Owner',
      Evidence: ListingEvidence,
    }),
  },
  item: {
    item: submitted(REASONS.item, {
      name: 'Item',
      icon: 'sofa-outline',
      subject: 'Seller',
      Evidence: ItemEvidence,
    }),
  },
  content: {
    post: reported('post', 'bullhorn-outline', REASONS.words),
    comment: reported('comment', 'comment-outline', REASONS.words),
    safety_report: reported('safety_report', 'shield-alert-outline', REASONS.words),
    listing: reported('listing', 'home-alert-outline', REASONS.listing),
    item: reported('item', 'sofa-outline', REASONS.item),
    thread: reportedConduct('Reported chat', 'chat-alert-outline', ChatEvidence),
    user: reportedConduct('Reported person', 'account-alert-outline', PersonEvidence),
  },
  fraud: {
    fraud_report: {
      name: 'Fraud report',
      icon: 'alert-octagon-outline',
      tone: 'danger',
      subject: 'Reported by',
      Evidence: FraudEvidence,
      approve: {
        title: 'Confirm',
        outcome: 'Confirmed',
        asks: {
          field: 'publicSummary',
          label: 'Public summary, which must not identify the reporter',
          reasons: REASONS.summary,
          extra: { name: 'note', label: 'Private note' },
        },
      },
      reject: refusal('Dismiss', 'Dismissed', REASONS.fraudReport),
    },
    fraud_dispute: {
      name: 'Fraud dispute',
      icon: 'scale-balance',
      tone: 'danger',
      subject: 'Disputed by',
      Evidence: FraudEvidence,
      approve: { title: 'Keep entry', outcome: 'Entry kept' },
      reject: refusal('Remove entry', 'Entry removed', REASONS.dispute),
    },
  },
};

export const caseTypeOf = ({ kind, targetType }) => CASE_TYPES[kind][targetType];
