import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../rules/text';
import { colors } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Row from '../common/Row';
import AddressLine from './AddressLine';

const occupantsOf = (tenants) => {
  if (tenants.length > 2) return counted(tenants.length, 'tenant');
  return tenants.map(({ firstName }) => firstName).join(' and ') || 'No tenants';
};

/** A property in a list. Its admin also sees who lives there and what is waiting. */
const PremisesCard = ({ property: { id, role, address, tenants, invites, ongoingRequests } }) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Property', { id })}>
      <AddressLine address={address} lines={2}>
        <Icon name="chevron-right" color={colors.muted} />
      </AddressLine>
      {role === 'admin' && (
        <Row wrap gap={6}>
          <Pill icon="account-outline" label={occupantsOf(tenants)} />
          {invites.length > 0 && (
            <Pill tone="info" icon="send-outline" label={`${invites.length} invited`} />
          )}
          {ongoingRequests > 0 && (
            <Pill tone="caution" icon="wrench-outline" label={`${ongoingRequests} to fix`} />
          )}
        </Row>
      )}
    </Card>
  );
};

export default PremisesCard;
