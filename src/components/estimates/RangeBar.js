import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../rules/money';
import { colors, radius } from '../../theme';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

// The median stands in the middle, and the band's longer side reaches this share of the track.
const REACH = 0.38;

/** A band of rents from `low` to `high`, with a mark at the `median`. */
const RangeBar = ({ range: { low, median, high } }) => {
  const figures = Object.entries({ Low: low, Median: median, High: high });
  const longer = Math.max(median - low, high - median, 1);
  const inset = (side) => `${100 * (0.5 - (REACH * side) / longer)}%`;

  return (
    <Stack
      gap={10}
      accessible
      role="img"
      aria-label={figures.map(([name, rent]) => `${name} ${formatRupees(rent)}`).join(', ')}
    >
      <View style={styles.track}>
        <View style={[styles.band, { left: inset(median - low), right: inset(high - median) }]} />
        <View style={styles.mark} />
      </View>
      <Row gap={0} align="flex-start">
        {figures.map(([name, rent]) => (
          <Stack key={name} gap={0} grow>
            <Text variant="strong" align="center">
              {formatRupees(rent)}
            </Text>
            <Text variant="meta" align="center">
              {name}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  track: {
    alignItems: 'center',
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    height: 14,
    justifyContent: 'center',
    marginTop: 8,
  },
  band: {
    backgroundColor: colors.brand,
    borderRadius: radius.pill,
    bottom: 0,
    position: 'absolute',
    top: 0,
  },
  mark: {
    backgroundColor: colors.ink,
    borderColor: colors.white,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: 30,
    width: 8,
  },
});

export default RangeBar;
