import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** A switch between views. `options` maps each value to its label. */
const Segments = ({ options, value, onChange }) => (
  <Row role="tablist" gap={0} align="stretch" wrap style={styles.track}>
    {Object.entries(options).map(([option, label]) => (
      <Touchable
        key={option}
        role="tab"
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.selected]}
      >
        <Text
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.7}
          color={option === value ? colors.white : colors.secondary}
        >
          {label}
        </Text>
      </Touchable>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  track: { backgroundColor: colors.chip, borderRadius: radius.field },
  segment: {
    borderRadius: radius.field,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: space.touch,
    paddingHorizontal: 4,
  },
  selected: { backgroundColor: colors.action },
});

export default Segments;
