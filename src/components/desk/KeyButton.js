import { StyleSheet, View } from 'react-native';
import { useDeskColumns, useDeskKey } from '../../hooks/deskControls';
import Button from '../common/Button';
import KeyCap from './KeyCap';

/** A button that a key also presses, with that key shown on it. */
const KeyButton = ({ shortcut, ...button }) => {
  const isWide = useDeskColumns() > 1;
  // Enter belongs to whatever has the focus.
  const enabled = shortcut !== 'Enter' && !button.disabled && !button.loading;
  useDeskKey(shortcut, button.onPress, { enabled });

  return (
    <View style={[styles.frame, !isWide && styles.grow]}>
      <Button size="sm" style={isWide && { paddingRight: 38 + shortcut.length * 5 }} {...button} />
      <KeyCap name={shortcut} style={styles.cap} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  grow: { flexGrow: 1 },
  cap: { position: 'absolute', right: 11 },
});

export default KeyButton;
