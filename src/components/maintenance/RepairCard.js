import { useNavigation } from '@react-navigation/native';
import { CATEGORIES } from '../../../rules/maintenance';
import { splitAddress } from '../../../rules/properties';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { CATEGORY_ICONS } from './looks';
import RequestTags from './RequestTags';

const RepairCard = ({ request }) => {
  const navigation = useNavigation();
  const { id, role, tenant, address, category, urgency, status, description, createdAt } = request;
  const tone = urgency === 'emergency' && status === 'open' ? 'danger' : undefined;
  const origin = [role === 'admin' && tenant?.firstName, splitAddress(address).name];

  return (
    <Card tone={tone} onPress={() => navigation.navigate('MaintenanceRequest', { id })}>
      <Row gap={12}>
        <IconDisc icon={CATEGORY_ICONS[category]} tone={tone} />
        <Stack gap={0} grow>
          <Row spread wrap gap={0}>
            <Text variant="heading">{CATEGORIES[category]}</Text>
            <Text variant="meta">{timeAgo(createdAt)}</Text>
          </Row>
          <Text variant="meta" numberOfLines={1}>
            {origin.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      <Text numberOfLines={2}>{description}</Text>
      <RequestTags request={request} />
    </Card>
  );
};

export default RepairCard;
