import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column } from '../../theme';
import OfflineBanner from './OfflineBanner';

/** The column under the status bar that everything is drawn in. `topColor` shows behind that bar. */
const Page = ({ topColor = colors.white, wide = false, children }) => (
  <View style={[styles.page, !wide && column]}>
    <View style={{ backgroundColor: topColor, height: useSafeAreaInsets().top }} />
    <OfflineBanner />
    {children}
  </View>
);

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page, flex: 1 },
});

export default Page;
