import WelcomePage from '../../components/accounts/WelcomePage';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import DataRights from '../../components/privacy/DataRights';
import GrievanceContact from '../../components/privacy/GrievanceContact';
import PolicyLinks from '../../components/privacy/PolicyLinks';
import { useMe } from '../../hooks/accounts';
import { session } from '../../services/session';

const SuspendedScreen = ({ onDelete }) => {
  const { suspensionReason } = useMe();
  return (
    <WelcomePage
      title="Your account is suspended"
      lead="You cannot post or chat, and what you posted is out of sight."
    >
      {suspensionReason && (
        <Notice tone="danger" title="Our moderators' reason" message={suspensionReason} />
      )}
      <GrievanceContact title="If this is a mistake, write to" />
      <DataRights onDelete={onDelete} />
      <Button title="Sign out" variant="secondary" onPress={session.signOut} />
      <PolicyLinks />
    </WelcomePage>
  );
};

export default SuspendedScreen;
