import { useNavigation } from '@react-navigation/native';
import { BADGES, KYC_STATUSES } from '../../../rules/kyc';
import { useAcceptInvite, useDeclineInvite, useReceivedInvites } from '../../hooks/properties';
import { confirm } from '../../stores/confirmation';
import { timeAgo } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import PersonLine from '../people/PersonLine';

const DECLINE = {
  title: 'Decline this invite?',
  message: 'You would need a new invite to be linked to this home.',
  action: 'Yes, decline',
};

const InviteCard = ({ invite: { id, propertyId, admin, address, createdAt } }) => {
  const navigation = useNavigation();
  const accept = useAcceptInvite(() => navigation.navigate('Property', { id: propertyId }));
  const decline = useDeclineInvite();
  const standing = BADGES[admin.badge?.level] ?? KYC_STATUSES.none;

  return (
    <Card tone="info">
      <Stack gap={2}>
        <Text variant="heading">You are invited as a tenant</Text>
        <Text>{address}</Text>
      </Stack>
      <PersonLine person={admin} size={38} detail={`${standing} · ${timeAgo(createdAt)}`} />
      <Text variant="meta">
        Accept if you rent this home, to send repair requests. It costs nothing, and they see your
        first name and photo.
      </Text>
      <Row>
        <Button
          title="Decline"
          variant="secondary"
          size="sm"
          grow
          loading={decline.isPending}
          onPress={async () => (await confirm(DECLINE)) && decline.mutate(id)}
        />
        <Button
          title="Accept"
          size="sm"
          grow
          loading={accept.isPending}
          onPress={() => accept.mutate(id)}
        />
      </Row>
    </Card>
  );
};

/** The invites to the user's number. Answering one brings up any beyond the first page. */
const InviteCards = () =>
  useReceivedInvites().data?.map((invite) => <InviteCard key={invite.id} invite={invite} />);

export default InviteCards;
