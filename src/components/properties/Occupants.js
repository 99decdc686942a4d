import { formatPhone } from '../../../rules/phone';
import { useGoBack } from '../../hooks/navigation';
import { useEndTenancy, useWithdrawInvite } from '../../hooks/properties';
import { useSheet } from '../../hooks/sheet';
import { confirm } from '../../stores/confirmation';
import { formatDate, timeAgo } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import PersonLine from '../people/PersonLine';
import InviteSheet from './InviteSheet';

/** Asks `question`, then runs the mutation `change` on `subject`. */
const UnlinkButton = ({ question, change, subject, ...button }) => (
  <Button
    variant="plain"
    size="sm"
    loading={change.isPending}
    onPress={async () => (await confirm(question)) && change.mutate(subject)}
    {...button}
  />
);

/** The `other` side of a tenancy, with the way to end it. */
const TenancyRow = ({ property, tenant, other, onEnded }) => (
  <PersonLine person={other} detail={`Since ${formatDate(tenant.since)}`}>
    <UnlinkButton
      title="End tenancy"
      aria-label={`End tenancy with ${other.firstName}`}
      question={{
        title: `End the tenancy with ${other.firstName}?`,
        message:
          'No more repair requests can be sent, and earlier ones are kept. This only ends the link on Pakka: it is not notice under your agreement.',
        action: 'Yes, end it',
      }}
      change={useEndTenancy(onEnded)}
      subject={{ id: property.id, tenantId: tenant.id }}
    />
  </PersonLine>
);

const InviteRow = ({ invite }) => {
  const phone = formatPhone(invite.phone);
  return (
    <Row gap={10}>
      <IconDisc icon="account-clock-outline" tone="neutral" size={44} />
      <Stack gap={0} grow>
        <Text variant="strong">{phone}</Text>
        <Text variant="meta">Invited {timeAgo(invite.createdAt)}</Text>
      </Stack>
      <UnlinkButton
        title="Withdraw"
        aria-label={`Withdraw the invite to ${phone}`}
        question={{
          title: 'Withdraw this invite?',
          message: `${phone} will no longer be able to accept it.`,
          action: 'Yes, withdraw',
        }}
        change={useWithdrawInvite()}
        subject={invite}
      />
    </Row>
  );
};

const Tenants = ({ property }) => {
  const { id, tenants, invites } = property;
  const inviting = useSheet();
  const isEmpty = tenants.length + invites.length === 0;

  return (
    <Section title="Tenants">
      <Card>
        {isEmpty && (
          <Text>Invite whoever lives here, so that they can send you repair requests.</Text>
        )}
        {tenants.map((tenant) => (
          <TenancyRow key={tenant.id} property={property} tenant={tenant} other={tenant} />
        ))}
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
        <Button
          title="Invite a tenant"
          icon="account-plus-outline"
          variant={isEmpty ? 'primary' : 'secondary'}
          size="sm"
          onPress={inviting.open}
        />
      </Card>
      <InviteSheet propertyId={id} {...inviting.props} />
    </Section>
  );
};

/** A property's people: its tenants and invites for the admin, and the landlord for a tenant. */
const Occupants = ({ property }) => {
  const goBack = useGoBack();
  const { role, admin, tenants } = property;
  if (role === 'admin') return <Tenants property={property} />;
  return (
    <Section title="Your landlord">
      <Card>
        <TenancyRow property={property} tenant={tenants[0]} other={admin} onEnded={goBack} />
      </Card>
    </Section>
  );
};

export default Occupants;
