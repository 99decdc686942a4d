import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import QueryView, { isGone } from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Stack from '../../components/common/Stack';
import NewRequestButton from '../../components/maintenance/NewRequestButton';
import RepairList from '../../components/maintenance/RepairList';
import AddressLine from '../../components/properties/AddressLine';
import AddressSheet from '../../components/properties/AddressSheet';
import Occupants from '../../components/properties/Occupants';
import { useGoBack } from '../../hooks/navigation';
import { useProperty, useRemoveProperty } from '../../hooks/properties';
import { useSheet } from '../../hooks/sheet';
import { confirm } from '../../stores/confirmation';

const REMOVE = {
  title: 'Remove this property?',
  message: 'Its open invites are withdrawn. Earlier requests stay in Maintenance.',
  action: 'Yes, remove it',
};

const NO_REQUESTS = {
  admin: 'When a tenant reports a problem, it shows here.',
  tenant: 'If something needs fixing, send your landlord a request.',
};

const AdminActions = ({ property }) => {
  const editing = useSheet();
  const remove = useRemoveProperty(useGoBack());
  return (
    <>
      <IconButton icon="pencil-outline" label="Edit the address" onPress={editing.open} />
      {property.tenants.length === 0 && (
        <IconButton
          icon="delete-outline"
          label="Remove this property"
          onPress={async () => (await confirm(REMOVE)) && remove.mutate(property.id)}
        />
      )}
      <AddressSheet property={property} {...editing.props} />
    </>
  );
};

const PropertyScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const query = useProperty(id);
  const role = isGone(query) ? undefined : query.data?.role;

  const overviewOf = (property) => (
    <Stack gap={20}>
      <Card>
        <AddressLine address={property.address} />
        <Button
          title="Draft an agreement"
          icon="file-sign"
          variant="secondary"
          size="sm"
          onPress={() => navigation.navigate('NewAgreement', { propertyId: id })}
        />
      </Card>
      <Occupants property={property} />
      <Section title="Requests" />
    </Stack>
  );

  return (
    <Screen
      title={role === 'tenant' ? 'Your home' : 'Property'}
      actions={role === 'admin' && <AdminActions property={query.data} />}
      footer={role === 'tenant' && <NewRequestButton propertyId={id} />}
    >
      <QueryView query={query}>
        {(property) => (
          <RepairList
            filters={{ propertyId: id }}
            header={overviewOf(property)}
            empty={{ icon: 'wrench-outline', title: 'No requests yet', message: NO_REQUESTS[role] }}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default PropertyScreen;
