import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, shadow, space } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

// Clear of the tab bar and of a pinned button.
const RAISED_BY = 88;

const look =
  (icon, backgroundColor) =>
  ({ text1, isVisible }) =>
    isVisible && (
      <Row role="status" style={[styles.toast, { backgroundColor }]}>
        <Icon name={icon} color={colors.white} />
        <Text variant="label" color={colors.white} style={styles.words}>
          {text1}
        </Text>
      </Row>
    );

const LOOKS = {
  done: look('check-circle', colors.ink),
  failed: look('alert-circle', colors.danger),
};

const Toasts = () => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={LOOKS}
      type="done"
      position="bottom"
      topOffset={top + space.gap}
      bottomOffset={bottom + RAISED_BY}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    borderRadius: radius.card,
    marginHorizontal: space.gutter,
    maxWidth: 480,
    padding: space.card,
  },
  words: { flexShrink: 1 },
});

export default Toasts;
