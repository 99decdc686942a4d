import { StyleSheet } from 'react-native';
import { useDeskColumns } from '../../hooks/deskControls';
import { colors } from '../../theme';
import Text from '../common/Text';

/** Names a shortcut. A window as narrow as a phone is unlikely to have a keyboard. */
const KeyCap = ({ name, style }) =>
  useDeskColumns() > 1 && (
    <Text aria-hidden variant="tag" align="center" style={[styles.cap, style]}>
      {name}
    </Text>
  );

const styles = StyleSheet.create({
  cap: {
    backgroundColor: colors.page,
    borderBottomWidth: 2,
    borderColor: colors.fieldBorder,
    borderRadius: 5,
    borderWidth: 1,
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 1,
    pointerEvents: 'none',
  },
});

export default KeyCap;
