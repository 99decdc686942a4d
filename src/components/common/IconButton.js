import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `raised` is a white disc, for use over a photo. */
const IconButton = ({ icon, label, variant = 'plain', color = colors.ink, style, ...props }) => (
  <Touchable
    aria-label={label}
    style={[styles.button, variant === 'raised' && styles.raised, style]}
    {...props}
  >
    <Icon name={icon} size={23} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: space.touch,
    justifyContent: 'center',
    width: space.touch,
  },
  raised: { ...shadow, backgroundColor: colors.white },
});

export default IconButton;
