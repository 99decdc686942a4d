import { StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/sheet';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { boxStyles } from '../common/TextBox';
import Touchable from '../common/Touchable';
import AreaSheet from './AreaSheet';

/** Shows a place's name as `value`, and opens the picker. `onChoose` is given the area. */
const AreaBox = ({ label = 'Area', value, hasError = false, citiesOnly, onChoose }) => {
  const sheet = useSheet();
  const shown = value || `Choose ${citiesOnly ? 'your city' : 'an area'}`;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={sheet.open}
        style={[boxStyles.box, styles.box, hasError && boxStyles.wrong]}
      >
        <Icon name="map-marker" color={colors.brand} />
        <Text
          variant="input"
          color={value ? colors.ink : colors.muted}
          numberOfLines={1}
          style={styles.name}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" color={colors.muted} />
      </Touchable>
      <AreaSheet {...sheet.props} citiesOnly={citiesOnly} onChoose={onChoose} />
    </>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 50 },
  name: { flex: 1 },
});

export default AreaBox;
