import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../rules/money';
import { colors, radius } from '../../theme';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

const KNOB = 22;

/** A band of rents from `low` to `high`, with a knob at the `median`. */
const RangeBar = ({ range: { low, median, high } }) => {
  const figures = Object.entries({ Low: low, Median: median, High: high });
  const share = high > low ? (median - low) / (high - low) : 0.5;

  return (
    <Stack
      gap={10}
      accessible
      role="img"
      aria-label={figures.map(([name, rent]) => `${name} ${formatRupees(rent)}`).join(', ')}
    >
      <View style={styles.track}>
        <View style={styles.band}>
          <View style={[styles.knob, { left: `${share * 100}%` }]} />
        </View>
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
    marginTop: 8,
  },
  // Its ends stand over the middles of the outer figures.
  band: {
    backgroundColor: colors.brand,
    borderRadius: radius.pill,
    height: 10,
    justifyContent: 'center',
    width: '67%',
  },
  knob: {
    backgroundColor: colors.white,
    borderColor: colors.action,
    borderRadius: radius.pill,
    borderWidth: 5,
    height: KNOB,
    marginLeft: -KNOB / 2,
    position: 'absolute',
    width: KNOB,
  },
});

export default RangeBar;
