import { Text as NativeText } from 'react-native';
import { textStyles } from '../../theme';

const Text = ({ variant = 'body', color, align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[textStyles[variant], color && { color }, align && { textAlign: align }, style]}
    {...props}
  />
);

export default Text;
