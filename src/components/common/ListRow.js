import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const CHEVRON = <Icon name="chevron-right" color={colors.muted} />;

const ListRow = ({ icon, tone, title, detail, trailing = CHEVRON, ...props }) => (
  <Touchable style={styles.row} {...props}>
    {icon && <IconDisc icon={icon} tone={tone} size={38} />}
    <Stack gap={0} grow>
      <Text variant="strong" color={tone === 'danger' ? colors.danger : colors.ink}>
        {title}
      </Text>
      {detail ? <Text variant="meta">{detail}</Text> : null}
    </Stack>
    {trailing}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, minHeight: 52, paddingVertical: 8 },
});

export default ListRow;
