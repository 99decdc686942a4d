import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import WarningActions from './WarningActions';

const LABELS = { caution: 'Scam warning', danger: 'Fraud warning' };

/** `reasons` are each `{icon, title, message}`, and `tone` is `caution` or `danger`. */
const ScamWarning = ({ tone, reasons, style, ...actions }) => {
  const { fill, border, text } = tones[tone];
  return (
    <View
      role="alert"
      aria-label={LABELS[tone]}
      style={[styles.frame, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Stack gap={10} style={styles.reasons}>
        {reasons.map(({ icon, title, message }) => (
          <Row key={message} gap={10} align="flex-start">
            <Icon name={icon} color={text} />
            <Stack gap={2} grow>
              <Text variant="label" color={text}>
                {title}
              </Text>
              <Text variant="meta" color={text}>
                {message}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <WarningActions tone={tone} {...actions} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: 1 },
  reasons: { padding: 10 },
});

export default ScamWarning;
