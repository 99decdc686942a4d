import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useBlocking } from '../../hooks/blocks';
import { space, tones } from '../../theme';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useOpenReport } from './ThreadReporting';

/** The foot of a warning. The register opens on `identifier`, if the warning is about one. */
const WarningActions = ({ thread: { other, closedReason }, identifier, tone }) => {
  const navigation = useNavigation();
  const { block } = useBlocking();
  const actions = {
    Report: useOpenReport(),
    ...(other && closedReason !== 'blocked_by_me' && { Block: () => block(other) }),
    'Fraud register': () => navigation.navigate('FraudSearch', identifier && { q: identifier }),
  };

  return (
    <Row wrap gap={0} style={[styles.bar, { borderTopColor: tones[tone].border }]}>
      {Object.entries(actions).map(([title, onPress]) => (
        <Touchable key={title} aria-label={title} onPress={onPress} style={styles.action}>
          <Text variant="label" color={tones[tone].text}>
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  action: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: space.touch,
    paddingHorizontal: space.gap,
  },
});

export default WarningActions;
