import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Text from '../../components/common/Text';
import SubmitButton from '../../components/form/SubmitButton';
import HabitFields from '../../components/listings/HabitFields';
import { useProfileForm } from '../../hooks/profileForm';

const HabitsScreen = () => {
  const form = useProfileForm(['habits']);
  return (
    <Screen title="My habits">
      <Scroller>
        <Text>
          Answer any that matter to you, and we will mark the shared homes that match. Nobody else
          sees your answers.
        </Text>
        <HabitFields form={form} />
        <SubmitButton form={form} title="Save" />
      </Scroller>
    </Screen>
  );
};

export default HabitsScreen;
