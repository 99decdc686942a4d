import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** One line of chips that scrolls sideways, out to the screen's edges. */
const ChipBar = ({ children }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  chips: { gap: 8, paddingHorizontal: space.gutter },
});

export default ChipBar;
