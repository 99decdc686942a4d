import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatRupees } from '../../../rules/money';
import { useUnsaved } from '../../stores/agreements';
import { colors } from '../../theme';
import { formatDate, timeAgo } from '../../utils/format';
import Card from '../common/Card';
import Fact from '../common/Fact';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const AgreementCard = ({ agreement: { id, fields, updatedAt }, onDelete }) => {
  const navigation = useNavigation();
  const isUnsaved = Boolean(useUnsaved(id)) || !updatedAt;

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Agreement', { id })}
        style={styles.summary}
      >
        <IconDisc icon="file-sign" />
        <Stack gap={5} grow>
          <Text variant="strong" numberOfLines={2}>
            {fields.address}
          </Text>
          <Fact icon="account-multiple-outline">
            {fields.licensorName} and {fields.licenseeName}
          </Fact>
          <Fact icon="calendar-range">
            {formatDate(fields.startDate)} to {formatDate(fields.endDate)}
          </Fact>
          <Fact icon="cash">{formatRupees(fields.rent)} a month</Fact>
        </Stack>
      </Touchable>
      <Row spread style={styles.foot}>
        {isUnsaved ? (
          <Pill tone="caution" icon="pencil-outline" label="Not saved yet" style={styles.pill} />
        ) : (
          <Text variant="meta">Saved {timeAgo(updatedAt)}</Text>
        )}
        <IconButton
          icon="delete-outline"
          label={`Delete the agreement with ${fields.licenseeName}`}
          color={colors.secondary}
          onPress={() => onDelete(id)}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  summary: { flexDirection: 'row', gap: 12 },
  foot: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: 2 },
  pill: { alignSelf: 'center' },
});

export default AgreementCard;
