import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../theme';

const Icon = ({ size = 20, color = colors.secondary, ...props }) => (
  <MaterialDesignIcons aria-hidden size={size} color={color} {...props} />
);

export default Icon;
