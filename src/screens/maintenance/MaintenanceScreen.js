import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Segments from '../../components/common/Segments';
import Skeleton from '../../components/common/Skeleton';
import NewRequestButton from '../../components/maintenance/NewRequestButton';
import RepairList from '../../components/maintenance/RepairList';
import PremisesCard from '../../components/properties/PremisesCard';
import { useProperties } from '../../hooks/properties';
import { noLinkedHome } from './noLinkedHome';

const SIDES = { tenant: 'My requests', admin: 'From my tenants' };

const NONE_FILED = {
  icon: 'wrench-outline',
  title: 'No requests yet',
  message: 'A leak, a dead socket, a broken lock? Tell your landlord, and follow the repair here.',
};

const noneIncoming = (navigation) => ({
  icon: 'wrench-outline',
  title: 'No requests from tenants',
  message: 'Once your tenants are linked to a property, what they report shows here.',
  action: {
    title: 'My properties',
    variant: 'secondary',
    onPress: () => navigation.navigate('Properties'),
  },
});

const MaintenanceScreen = ({ navigation, route }) => {
  const homes = useProperties('tenant');
  const letOut = useProperties('admin');
  const hasNoHome = homes.data?.length === 0;
  const usualRole = hasNoHome && letOut.data?.length > 0 ? 'admin' : 'tenant';
  const role = Object.keys(SIDES).find((side) => side === route.params?.role) ?? usualRole;

  if (homes.isLoading || letOut.isLoading) {
    return (
      <Screen title="Maintenance">
        <Scroller>
          <Skeleton />
        </Scroller>
      </Screen>
    );
  }

  const isTenant = role === 'tenant';
  const noneFiled = hasNoHome ? noLinkedHome(navigation) : NONE_FILED;
  const header = (
    <>
      <Segments
        options={SIDES}
        value={role}
        onChange={(side) => navigation.setParams({ role: side })}
      />
      {isTenant && homes.data?.map((home) => <PremisesCard key={home.id} property={home} />)}
    </>
  );

  return (
    <Screen title="Maintenance" footer={isTenant && !hasNoHome && <NewRequestButton />}>
      <RepairList
        key={role}
        filters={{ role }}
        header={header}
        empty={isTenant ? noneFiled : noneIncoming(navigation)}
      />
    </Screen>
  );
};

export default MaintenanceScreen;
