import { listingTitle } from '../../../rules/listings';
import { takesDocument } from '../../../rules/propertyChecks';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Fact from '../../components/common/Fact';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Text from '../../components/common/Text';
import CheckNotice from '../../components/propertyChecks/CheckNotice';
import PropertyCheckForm from '../../components/propertyChecks/PropertyCheckForm';
import { useListing } from '../../hooks/listings';
import { usePropertyCheck } from '../../hooks/propertyChecks';

const Standing = ({ listing, check, onLeave }) => (
  <>
    <Card>
      <Text variant="heading">{listingTitle(listing)}</Text>
      <Fact icon="map-marker-outline">{listing.address ?? listing.areaName}</Fact>
    </Card>
    <CheckNotice listing={listing} check={check} />
    {takesDocument(check) ? (
      <PropertyCheckForm listing={listing} />
    ) : (
      <>
        <Text variant="meta">
          If you change the locality or the street address, you will need to send a new document.
        </Text>
        <Button title="See the listing" variant="secondary" onPress={onLeave} />
      </>
    )}
  </>
);

const PropertyCheckScreen = ({ route, navigation }) => {
  const { id } = route.params;
  const listingQuery = useListing(id);
  const leave = () => navigation.popTo('Listing', { id });

  return (
    <Screen title="Verify this property">
      <Scroller>
        <QueryView query={usePropertyCheck(id)}>
          {(check) => (
            <QueryView query={listingQuery}>
              {(listing) => <Standing listing={listing} check={check} onLeave={leave} />}
            </QueryView>
          )}
        </QueryView>
      </Scroller>
    </Screen>
  );
};

export default PropertyCheckScreen;
