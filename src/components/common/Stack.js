import { View } from 'react-native';
import { space } from '../../theme';

/** Children one under another. With `grow`, it takes the room that its siblings leave. */
const Stack = ({ gap = space.gap, grow = false, style, ...props }) => (
  <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />
);

export default Stack;
