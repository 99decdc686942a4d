import { dateInIndia } from '../../../rules/time';
import AgreementForm from '../../components/agreements/AgreementForm';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import { useMe } from '../../hooks/accounts';
import { useListing } from '../../hooks/listings';

const knownFrom = ({ ownerId, owner, address, areaName, rent, deposit, availableFrom }, me) => ({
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

const FromListing = ({ id }) => {
  const me = useMe();
  return (
    <QueryView query={useListing(id)}>
      {(listing) => (
        <>
          <Notice message="Filled in from the listing. Check that both names and the address are complete." />
          <AgreementForm known={knownFrom(listing, me)} draftKey={`agreement-form/${id}`} />
        </>
      )}
    </QueryView>
  );
};

const NewAgreementScreen = ({ route }) => {
  const { listingId, address = '', licensorName = '', licenseeName = '' } = route.params ?? {};
  return (
    <Screen title="New agreement" subtitle="Leave and License">
      <Scroller key={listingId ?? address}>
        {listingId ? (
          <FromListing id={listingId} />
        ) : (
          <AgreementForm
            known={{ address, licensorName, licenseeName }}
            draftKey={`agreement-form/${address}`}
          />
        )}
      </Scroller>
    </Screen>
  );
};

export default NewAgreementScreen;
