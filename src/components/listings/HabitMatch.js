import { useNavigation } from '@react-navigation/native';
import { compareHabits } from '../../../rules/habits';
import { useMe } from '../../hooks/accounts';
import Button from '../common/Button';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';

const LOOKS = {
  true: { tone: 'verified', icon: 'check' },
  false: { tone: 'caution', icon: 'not-equal-variant' },
};

const HabitMatch = ({ listing, isMine }) => {
  const navigation = useNavigation();
  const me = useMe();
  const habits = compareHabits(listing.habits, isMine ? {} : me.habits);
  if (habits.length === 0) return null;

  const compared = habits.filter(({ matches }) => matches !== null);
  const summary =
    compared.length > 0
      ? `${compared.filter(({ matches }) => matches).length} of ${compared.length} match yours.`
      : 'Add your habits to see which ones match.';

  return (
    <Section
      title="Habits of the home"
      gap={8}
      action={
        !isMine && (
          <Button
            title="My habits"
            variant="plain"
            size="sm"
            onPress={() => navigation.navigate('Habits')}
          />
        )
      }
    >
      <Row wrap>
        {habits.map(({ name, label, matches }) => (
          <Pill key={name} label={label} {...LOOKS[matches]} />
        ))}
      </Row>
      {!isMine && <Text variant="meta">{summary}</Text>}
    </Section>
  );
};

export default HabitMatch;
