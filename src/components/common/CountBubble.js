import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';
import Text from './Text';

/** How many are unread. At none, nothing is drawn. */
const CountBubble = ({ count, style }) =>
  count > 0 && (
    <Text
      variant="tag"
      align="center"
      color={colors.white}
      maxFontSizeMultiplier={1.2}
      style={[styles.bubble, style]}
    >
      {count > 99 ? '99+' : count}
    </Text>
  );

const styles = StyleSheet.create({
  bubble: {
    backgroundColor: colors.danger,
    borderRadius: radius.pill,
    minWidth: 19,
    overflow: 'hidden',
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
});

export default CountBubble;
