import { newProfileInput } from '../../../rules/accounts';
import ProfileFields from '../../components/accounts/ProfileFields';
import WelcomePage from '../../components/accounts/WelcomePage';
import Button from '../../components/common/Button';
import Row from '../../components/common/Row';
import Stack from '../../components/common/Stack';
import CheckField from '../../components/form/CheckField';
import SubmitButton from '../../components/form/SubmitButton';
import PolicyLinks from '../../components/privacy/PolicyLinks';
import { useSaveProfile } from '../../hooks/accounts';
import { useServerForm } from '../../hooks/forms';
import { session } from '../../services/session';

const NewProfileScreen = ({ onDelete }) => {
  const form = useServerForm({
    schema: newProfileInput,
    defaultValues: { name: '', city: '', avatarUrl: '', acceptedTerms: false },
    draftKey: 'profile',
    send: useSaveProfile(),
  });

  return (
    <WelcomePage title="Welcome to Pakka" lead="Tell us a little about yourself.">
      <ProfileFields form={form} />
      <Stack gap={0}>
        <CheckField
          form={form}
          name="acceptedTerms"
          label="I am 18 or over, and I accept the community rules and privacy notice."
        />
        <PolicyLinks />
      </Stack>
      <Stack gap={4}>
        <SubmitButton form={form} title="Continue" />
        <Row gap={0} wrap>
          <Button
            title="Use another number"
            variant="plain"
            size="sm"
            onPress={session.signOut}
            grow
          />
          <Button title="Delete my account" variant="plain" size="sm" onPress={onDelete} grow />
        </Row>
      </Stack>
    </WelcomePage>
  );
};

export default NewProfileScreen;
