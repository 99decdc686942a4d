import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A small icon with a few words. */
const Fact = ({ icon, iconColor = colors.brand, children }) => (
  <Row gap={5} style={styles.shrink}>
    <Icon name={icon} size={16} color={iconColor} />
    <Text variant="meta" style={styles.shrink}>
      {children}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0 },
});

export default Fact;
