import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useParts } from '../../context/parts';

/** Shrinks a Screen as the keyboard rises, so that its footer stays in reach. */
const AboveKeyboard = ({ children }) => {
  const { KeyboardAvoidingView } = useParts();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room that the footer keeps for it goes under too.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default AboveKeyboard;
