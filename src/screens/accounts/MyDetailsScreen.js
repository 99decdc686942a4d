import ProfileFields from '../../components/accounts/ProfileFields';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import SubmitButton from '../../components/form/SubmitButton';
import { useProfileForm } from '../../hooks/profileForm';

const MyDetailsScreen = () => {
  const form = useProfileForm(['name', 'city', 'avatarUrl']);
  return (
    <Screen title="Edit profile">
      <Scroller>
        <ProfileFields form={form} />
        <SubmitButton form={form} title="Save" />
      </Scroller>
    </Screen>
  );
};

export default MyDetailsScreen;
