import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It shows the press, and dims when disabled. */
const Touchable = ({ role = 'button', disabled = false, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
