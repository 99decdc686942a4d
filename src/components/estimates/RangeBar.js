import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../rules/money';
import { colors, radius } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

// The median stands in the middle, and the band's longer side reaches this share of the track.
const REACH = 0.38;

const PIN_WIDTH = 96;

/** A band of rents from `low` to `high`, with a mark at the `median`. A `pin` is `{label, rent}`. */
const RangeBar = ({ range: { low, median, high }, pin }) => {
  const figures = Object.entries({ Low: low, Median: median, High: high });
  const spoken = pin ? [[pin.label, pin.rent], ...figures] : figures;
  const longer = Math.max(...spoken.map(([, rent]) => Math.abs(rent - median)), 1);
  const inset = (side) => `${100 * (0.5 - (REACH * side) / longer)}%`;

  return (
    <Stack
      gap={10}
      accessible
      accessible
      role="img"
      aria-label={spoken.map(([name, rent]) => `${name} ${formatRupees(rent)}`).join(', ')}
    >
      {pin && (
        <View style={[styles.pin, { left: inset(median - pin.rent) }]}>
          <Text variant="tag" color={colors.ink}>
            {pin.label}
          </Text>
          <Text variant="strong">{formatRupees(pin.rent)}</Text>
          <Icon name="map-marker" size={24} color={colors.ink} />
        </View>
      )}
      <View style={styles.track}>
        <View style={[styles.band, { left: inset(median - low), right: inset(high - median) }]} />
        <View style={styles.mark} />
      </View>
      <Row gap={6} align="flex-start" wrap>
        {figures.map(([name, rent]) => (
          <Stack key={name} gap={0} style={styles.figure}>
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
  pin: { alignItems: 'center', marginBottom: -14, marginLeft: -PIN_WIDTH / 2, width: PIN_WIDTH },
  // An amount too wide for its third moves to the next line whole.
  figure: { flexGrow: 1, minWidth: '30%' },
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
