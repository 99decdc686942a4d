import WelcomePage from '../../components/accounts/WelcomePage';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import PolicyLinks from '../../components/privacy/PolicyLinks';
import { useMe } from '../../hooks/accounts';
import { session } from '../../services/session';

const SuspendedScreen = () => {
  const { suspensionReason } = useMe();
  return (
    <WelcomePage
      title="Your account is suspended"
      lead="You cannot post or chat, and what you posted is out of sight."
    >
      {suspensionReason && (
        <Notice tone="danger" title="Our moderators' reason" message={suspensionReason} />
      )}
      <PolicyLinks />
      <Button title="Sign out" variant="secondary" onPress={session.signOut} />
    </WelcomePage>
  );
};

export default SuspendedScreen;
