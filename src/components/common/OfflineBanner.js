import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/network';
import { colors } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const OfflineBanner = () =>
  !useIsOnline() && (
    <Row role="status" gap={6} wrap style={styles.banner}>
      <Icon name="wifi-off" size={16} color={colors.white} />
      <Text variant="tag" color={colors.white}>
        Offline
      </Text>
      <Text variant="meta" color={colors.border}>
        Showing what you last saw
      </Text>
    </Row>
  );

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.body, justifyContent: 'center', padding: 6 },
});

export default OfflineBanner;
