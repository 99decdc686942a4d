import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';

/** A screen's pinned actions. With none, it only keeps content clear of the home bar. */
const BottomBar = ({ children }) => {
  const { bottom } = useSafeAreaInsets();
  if (!children) return <View style={{ height: bottom }} />;
  return <View style={[styles.bar, { paddingBottom: bottom + space.gap }]}>{children}</View>;
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.white,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: 8,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
  },
});

export default BottomBar;
