import { StyleSheet, View } from 'react-native';
import { column } from '../../theme';

/** Keeps a single list or form readable across the desk's full width. */
const ReadingColumn = ({ children }) => <View style={styles.column}>{children}</View>;

const styles = StyleSheet.create({
  column: { ...column, flex: 1, maxWidth: 780 },
});

export default ReadingColumn;
