import { StyleSheet } from 'react-native';
import { moveInTotal } from '../../../rules/listings';
import { formatRupees } from '../../../rules/money';
import { colors } from '../../theme';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';

const Line = ({ label, amount, variant, style }) => (
  <Row spread style={style}>
    <Text variant={variant} style={styles.label}>
      {label}
    </Text>
    <Text variant="strong">{formatRupees(amount)}</Text>
  </Row>
);

const MoveInCosts = ({ listing }) => (
  <Card>
    <Line label="First month's rent" amount={listing.rent} />
    {listing.maintenanceCharge > 0 && (
      <Line label="Monthly maintenance" amount={listing.maintenanceCharge} />
    )}
    <Line label="Deposit" amount={listing.deposit} />
    <Line label="Brokerage" amount={0} />
    <Line
      label="Total to move in"
      amount={moveInTotal(listing)}
      variant="strong"
      style={styles.total}
    />
  </Card>
);

const styles = StyleSheet.create({
  label: { flex: 1 },
  total: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: 10 },
});

export default MoveInCosts;
