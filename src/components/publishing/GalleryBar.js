import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/navigation';
import { colors, space } from '../../theme';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';

/** Back and other buttons over a gallery. Given a `title`, it turns into a solid bar. */
const GalleryBar = ({ title, children }) => (
  <Row spread gap={space.gap} style={[styles.bar, title && styles.solid]}>
    <IconButton icon="arrow-left" label="Back" variant="raised" onPress={useGoBack()} />
    {title && (
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
    )}
    {children}
  </Row>
);

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gap,
    paddingVertical: 8,
    pointerEvents: 'box-none',
    position: 'absolute',
    top: 0,
    width: '100%',
  },
  solid: {
    backgroundColor: colors.white,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
});

export default GalleryBar;
