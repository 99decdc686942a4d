import { View } from 'react-native';
import { colors } from '../../theme';
import Icon from '../common/Icon';

export const DELIVERY = {
  queued: { label: 'Queued', icon: 'clock-outline' },
  sent: { label: 'Sent', icon: 'check' },
  read: { label: 'Read', icon: 'check-all' },
  failed: { label: 'Failed', icon: 'alert-circle' },
};

const DeliveryMark = ({ status, color }) => (
  <View accessible role="img" aria-label={DELIVERY[status].label}>
    <Icon
      name={DELIVERY[status].icon}
      size={15}
      color={status === 'failed' ? colors.danger : color}
    />
  </View>
);

export default DeliveryMark;
