import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Field from './Field';

const CheckField = ({ label, ...field }) => (
  <Field {...field}>
    {({ value, onChange }) => (
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={value ? colors.action : colors.muted}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    )}
  </Field>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 10, minHeight: space.touch },
  label: { flex: 1 },
});

export default CheckField;
