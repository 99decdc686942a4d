import { dateInIndia } from '../../../rules/time';
import AgreementForm from '../../components/agreements/AgreementForm';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import { useMe } from '../../hooks/accounts';
import { useListing } from '../../hooks/listings';
import { useProperty } from '../../hooks/properties';

const fromListing = ({ ownerId, owner, address, areaName, rent, deposit, availableFrom }, me) => ({
  ...(ownerId === me.id
    ? { licensorName: me.name }
    : { licensorName: owner.firstName, licenseeName: me.name }),
  address: [address, ...areaName.split(', ').filter((place) => !address?.includes(place))]
    .filter(Boolean)
    .join(', '),
  rent,
  deposit,
  ...(availableFrom > dateInIndia(new Date()) && { startDate: availableFrom }),
});

const fromProperty = ({ role, admin, tenants, address }, me) => ({
  licensorName: role === 'admin' ? me.name : admin.firstName,
  licenseeName:
    role === 'admin' ? tenants.map(({ firstName }) => firstName).join(' and ') : me.name,
  address,
});

const Prefilled = ({ noun, query, knownFrom }) => {
  const me = useMe();
  return (
    <QueryView query={query}>
      {(source) => (
        <>
          <Notice
            message={`Filled in from the ${noun}. Check that both names and the address are complete.`}
          />
          <AgreementForm known={knownFrom(source, me)} draftKey={`agreement-form/${source.id}`} />
        </>
      )}
    </QueryView>
  );
};

const ForListing = ({ id }) => (
  <Prefilled noun="listing" query={useListing(id)} knownFrom={fromListing} />
);

const ForProperty = ({ id }) => (
  <Prefilled noun="property" query={useProperty(id)} knownFrom={fromProperty} />
);

const NewAgreementScreen = ({ route }) => {
  const { listingId, propertyId } = route.params ?? {};
  const sourceId = listingId ?? propertyId;
  const ForSource = listingId ? ForListing : ForProperty;

  return (
    <Screen title="New agreement" subtitle="Leave and License">
      <Scroller key={sourceId}>
        {sourceId ? <ForSource id={sourceId} /> : <AgreementForm draftKey="agreement-form" />}
      </Scroller>
    </Screen>
  );
};

export default NewAgreementScreen;
