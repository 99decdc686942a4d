import { formatRupees } from '../../../rules/money';
import Row from '../common/Row';
import Text from '../common/Text';

const Price = ({ view, record, variant = 'price' }) => (
  <Row gap={4} rowGap={0} align="baseline" wrap>
    <Text variant={variant}>
      {record[view.priceField] === 0 ? 'Free' : formatRupees(record[view.priceField])}
    </Text>
    {view.priceUnit && <Text variant="meta">{view.priceUnit}</Text>}
  </Row>
);

export default Price;
