import { ERASED_WITHIN_DAYS } from '../../../rules/privacy';
import Points from './Points';

const AT_ONCE = {
  logout: 'You are signed out everywhere. Your number can start a new, empty account.',
  'eye-off-outline': 'Your profile, listings, items, posts and comments go out of sight.',
};

const ERASED = {
  'delete-outline':
    'Your ID documents, photos, agreements, repair requests and everything else of yours.',
};

const STAYS = {
  'message-text-outline': 'The text of your messages, shown as from “Deleted user”.',
  'shield-check-outline': 'Your safety reports, and confirmed entries in the fraud register.',
  'wrench-outline': "Your tenants' own repair history, without your notes.",
  'lock-outline':
    'A scrambled form of your number, if you are suspended, blocked or under a report. Joining again clears none of these.',
};

const DeletionTerms = () => (
  <>
    <Points title="At once" tone="danger" points={AT_ONCE} />
    <Points title={`Erased within ${ERASED_WITHIN_DAYS} days`} tone="danger" points={ERASED} />
    <Points title="What stays, tied to nobody" tone="neutral" points={STAYS} />
  </>
);

export default DeletionTerms;
