import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Give it the role `radio` or `checkbox` when it is one of a set of choices. */
const Chip = ({ label, icon, opensMenu = false, selected = false, role = 'button', ...props }) => {
  const color = selected ? colors.action : colors.body;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" size={17} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderColor: colors.fieldBorder,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: space.touch,
    minWidth: space.touch,
    paddingHorizontal: 14,
  },
  selected: { backgroundColor: colors.brandSoft, borderColor: colors.action },
  label: { flexShrink: 1 },
});

export default Chip;
