import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: colors.action, border: colors.action, text: colors.white },
  secondary: { fill: colors.white, border: colors.fieldBorder, text: colors.action },
  plain: { fill: 'transparent', border: 'transparent', text: colors.action },
  danger: { fill: colors.danger, border: colors.danger, text: colors.white },
  warning: { ...tones.danger, fill: colors.white },
};

const Button = ({
  title,
  icon,
  variant = 'primary',
  size = 'md',
  loading = false,
  disabled = false,
  grow = false,
  style,
  ...props
}) => {
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        grow && styles.grow,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={text} />}
      {icon && !loading && <Icon name={icon} size={size === 'sm' ? 18 : 20} color={text} />}
      <Text
        variant={size === 'sm' ? 'label' : 'strong'}
        color={text}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: 8,
  },
  md: { gap: 8, minHeight: 50, paddingHorizontal: 18 },
  sm: { gap: 6, minHeight: space.touch, paddingHorizontal: 12 },
  grow: { flexGrow: 1 },
  title: { flexShrink: 1 },
});

export default Button;
