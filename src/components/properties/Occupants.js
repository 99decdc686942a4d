import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../../rules/phone';
import { useGoBack } from '../../hooks/navigation';
import { useEndTenancy, useWithdrawInvite } from '../../hooks/properties';
import { useSheet } from '../../hooks/sheet';
import { confirm } from '../../stores/confirmation';
import { formatDate, timeAgo } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import DiscLine from '../common/DiscLine';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';
import PersonLine from '../people/PersonLine';
import InviteSheet from './InviteSheet';

/** Someone beside a button that asks `question`, then runs the mutation `change` on `subject`. */
const Unlinkable = ({ question, change, subject, children, ...button }) => (
  <Row gap={0} wrap>
    <View style={styles.who}>{children}</View>
    <Button
      variant="plain"
      size="sm"
      loading={change.isPending}
      onPress={async () => (await confirm(question)) && change.mutate(subject)}
      style={styles.unlink}
      {...button}
    />
  </Row>
);

/** The `other` side of a tenancy, with the way to end it. */
const TenancyRow = ({ property, tenant, other, onEnded }) => (
  <Unlinkable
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
  >
    <PersonLine person={other} detail={`Since ${formatDate(tenant.since)}`} />
  </Unlinkable>
);

const InviteRow = ({ invite }) => {
  const phone = formatPhone(invite.phone);
  return (
    <Unlinkable
      title="Withdraw"
      aria-label={`Withdraw the invite to ${phone}`}
      question={{
        title: 'Withdraw this invite?',
        message: `${phone} will no longer be able to accept it.`,
        action: 'Yes, withdraw',
      }}
      change={useWithdrawInvite()}
      subject={invite}
    >
      <DiscLine
        icon="account-clock-outline"
        tone="neutral"
        size={42}
        title={phone}
        detail={`Invited ${timeAgo(invite.createdAt)}`}
      />
    </Unlinkable>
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

const styles = StyleSheet.create({
  // With large text the button drops to a line of its own, rather than squeeze the name.
  who: { flexBasis: 170, flexGrow: 1 },
  unlink: { marginLeft: 'auto', marginRight: -10 },
});

export default Occupants;
