import { formatPhone, parsePhone } from '../../../rules/phone';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';

// A masked number comes ready to show.
const showPhone = (phone) => (parsePhone(phone) ? formatPhone(phone) : phone);

const NamedPerson = ({ name, phone, upiId, otherNames = [] }) => (
  <Stack gap={4}>
    <Text variant="heading">{name ?? 'No name given'}</Text>
    {phone && <Fact icon="phone-outline">{showPhone(phone)}</Fact>}
    {upiId && <Fact icon="bank-outline">{upiId}</Fact>}
    {otherNames.length > 0 && (
      <Fact icon="account-multiple-outline">Also gave the name {otherNames.join(', ')}</Fact>
    )}
  </Stack>
);

export default NamedPerson;
