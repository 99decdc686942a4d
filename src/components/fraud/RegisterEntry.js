import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { counted } from '../../../rules/text';
import { tones } from '../../theme';
import { formatDate } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Text from '../common/Text';
import NamedPerson from './NamedPerson';

const datesOf = ({ firstConfirmedAt, lastConfirmedAt }) => {
  const [first, last] = [firstConfirmedAt, lastConfirmedAt].map(formatDate);
  return first === last ? `Confirmed on ${first}` : `Confirmed ${first} to ${last}`;
};

const RegisterEntry = ({ entry }) => {
  const navigation = useNavigation();
  const { id, reportCount, summaries, disputed, isOwnNumber } = entry;
  const dispute = () =>
    navigation.navigate('FraudDispute', { entryId: id, ...(isOwnNumber && { number: 'mine' }) });

  return (
    <Card>
      <Row>
        <Pill
          tone="danger"
          icon="alert-octagon"
          label={`Reported by ${counted(reportCount, 'person', 'people')}`}
        />
      </Row>
      <NamedPerson {...entry} />
      {summaries.map((summary) => (
        <Text key={summary} style={styles.summary}>
          {summary}
        </Text>
      ))}
      <Text variant="meta">{datesOf(entry)}</Text>
      {disputed && (
        <Notice
          tone="neutral"
          icon="scale-balance"
          title="Disputed"
          message="Someone says that this entry is wrong. A moderator is looking at it again."
        />
      )}
      <Button
        title={isOwnNumber ? 'This is my number. Dispute it' : 'Is this wrong? Dispute it'}
        variant={isOwnNumber && !disputed ? 'primary' : 'secondary'}
        size="sm"
        onPress={dispute}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { borderColor: tones.danger.border, borderLeftWidth: 3, paddingLeft: 10 },
});

export default RegisterEntry;
