import Button from '../../components/common/Button';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import AddressSheet from '../../components/properties/AddressSheet';
import PremisesCard from '../../components/properties/PremisesCard';
import { useProperties } from '../../hooks/properties';
import { useSheet } from '../../hooks/sheet';

const EMPTY = {
  icon: 'key-outline',
  title: 'No properties yet',
  message:
    'Add a home that you let out and invite its tenants. Their repair requests then come to you in one place.',
};

const PropertiesScreen = ({ navigation }) => {
  const query = useProperties('admin');
  const adding = useSheet();

  return (
    <Screen
      title="My properties"
      footer={<Button title="Add a property" icon="plus" onPress={adding.open} />}
    >
      <PagedList
        query={query}
        renderRow={(property) => <PremisesCard property={property} />}
        empty={EMPTY}
      />
      <AddressSheet
        {...adding.props}
        onSaved={({ id }) => navigation.navigate('Property', { id })}
      />
    </Screen>
  );
};

export default PropertiesScreen;
