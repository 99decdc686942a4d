import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotifications } from '../../hooks/notifications';
import CountBubble from '../common/CountBubble';
import IconButton from '../common/IconButton';

const InboxButton = ({ color }) => {
  const navigation = useNavigation();
  const unread = useUnreadNotifications();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        color={color}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.corner}>
        <CountBubble count={unread} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: { pointerEvents: 'none', position: 'absolute', right: 0, top: 2 },
});

export default InboxButton;
