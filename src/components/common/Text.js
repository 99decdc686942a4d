import { Text as NativeText } from 'react-native';
import { lettering } from '../../theme';

const Text = ({ variant = 'body', color, align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[lettering[variant], color && { color }, align && { textAlign: align }, style]}
    {...props}
  />
);

export default Text;
