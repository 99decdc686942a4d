import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Card from './Card';
import Stack from './Stack';

/** Grey cards that hold the place of what is loading. */
const Skeleton = ({ count = 3, photoHeight = 0 }) => (
  <Stack role="progressbar" aria-label="Loading">
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        {photoHeight > 0 && <View style={[styles.bar, { height: photoHeight }]} />}
        <View style={[styles.bar, { width: '70%' }]} />
        <View style={[styles.bar, { width: '45%' }]} />
      </Card>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.chip, borderRadius: radius.field, height: 16 },
});

export default Skeleton;
