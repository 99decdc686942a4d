import { PROPERTY_BADGE } from '../../../rules/propertyChecks';
import { formatDate } from '../../utils/format';
import Notice from '../common/Notice';

const NOTICES = {
  pending: () => ({
    tone: 'caution',
    icon: 'clock-outline',
    title: 'We are checking your document',
    message: 'A moderator is matching it to this address. We will tell you when they are done.',
  }),
  rejected: ({ reviewerNote }) => ({
    tone: 'danger',
    title: "We couldn't verify this property",
    message: reviewerNote,
  }),
  lapsed: () => ({
    tone: 'caution',
    icon: 'map-marker-alert-outline',
    title: 'This listing has moved',
    message: 'Your earlier document was for another address. Send one for the new address.',
  }),
};

const INVITATION = {
  icon: 'shield-home-outline',
  title: 'Show seekers that this home is yours',
  message: `Send a bill or deed for its address. Once a moderator has matched it, the listing is marked “${PROPERTY_BADGE}”.`,
};

const verifiedOn = (date) => ({
  tone: 'verified',
  icon: 'shield-home',
  title: PROPERTY_BADGE,
  message: `On ${formatDate(date)} we matched a document to this home's street address and to the person who lists it.`,
});

/** Where a listing's verification stands. Only its owner has its latest `check`. */
const CheckNotice = ({ listing: { propertyVerifiedOn }, check, children }) => {
  const words = propertyVerifiedOn
    ? verifiedOn(propertyVerifiedOn)
    : (NOTICES[check?.status]?.(check) ?? INVITATION);
  return <Notice {...words}>{children}</Notice>;
};

export default CheckNotice;
