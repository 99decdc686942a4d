import { StyleSheet } from 'react-native';
import { counted } from '../../../rules/text';
import { colors, tones } from '../../theme';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { caseTypeOf } from './cases';

const QueueRow = ({ row, isOpen, onPress }) => {
  const { title, subjectName, flagCount, openedAt, isOwn, heldBy } = row;
  const { name, icon, tone } = caseTypeOf(row);
  const facts = [
    subjectName !== title && subjectName,
    flagCount > 0 && counted(flagCount, 'report'),
  ];
  const warning = isOwn ? 'Yours, so a colleague decides it' : heldBy && `${heldBy} has this open`;

  return (
    <Card aria-current={isOpen} onPress={onPress} style={[styles.row, isOpen && styles.open]}>
      <IconDisc icon={icon} tone={tone} size={38} />
      <Stack gap={0} grow>
        <Row spread>
          <Text variant="tag" color={tones[tone].text}>
            {name}
          </Text>
          <Text variant="meta">{timeAgo(openedAt)}</Text>
        </Row>
        <Text variant="strong" numberOfLines={1}>
          {title ?? name}
        </Text>
        {facts.some(Boolean) && (
          <Text variant="meta" numberOfLines={1}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        )}
        {warning && (
          <Text variant="tag" color={tones.caution.text}>
            {warning}
          </Text>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: 12, paddingVertical: 8 },
  open: { backgroundColor: colors.brandFaint, borderColor: colors.action },
});

export default QueueRow;
