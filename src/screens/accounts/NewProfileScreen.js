import { newProfileInput } from '../../../rules/accounts';
import ProfileFields from '../../components/accounts/ProfileFields';
import WelcomePage from '../../components/accounts/WelcomePage';
import Button from '../../components/common/Button';
import Stack from '../../components/common/Stack';
import CheckField from '../../components/form/CheckField';
import SubmitButton from '../../components/form/SubmitButton';
import PolicyLinks from '../../components/privacy/PolicyLinks';
import { useSaveProfile } from '../../hooks/accounts';
import { useServerForm } from '../../hooks/forms';
import { session } from '../../services/session';

const NewProfileScreen = () => {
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
        <Button title="Use another number" variant="plain" size="sm" onPress={session.signOut} />
      </Stack>
    </WelcomePage>
  );
};

export default NewProfileScreen;
