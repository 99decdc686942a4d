import { hasRentRange } from '../../../rules/fairRent';
import { areaKeyOf } from '../../../rules/geo';
import { dateInIndia } from '../../../rules/time';
import Button from '../../components/common/Button';
import Pill from '../../components/common/Pill';
import Row from '../../components/common/Row';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { AMENITY_ICONS } from '../../components/listings/amenities';
import { factsOf } from '../../components/listings/facts';
import FairRent from '../../components/listings/FairRent';
import HabitMatch from '../../components/listings/HabitMatch';
import { listingView } from '../../components/listings/listingView';
import MoveInCosts from '../../components/listings/MoveInCosts';
import PropertyCheckCard from '../../components/propertyChecks/PropertyCheckCard';
import OwnerCard from '../../components/publishing/OwnerCard';
import PublishedDetail from '../../components/publishing/PublishedDetail';
import AreaSafetyCard from '../../components/safety/AreaSafetyCard';
import SaveButton from '../../components/saved/SaveButton';
import { formatDate } from '../../utils/format';

const availability = (from) =>
  from > dateInIndia(new Date()) ? `Free from ${formatDate(from)}` : 'Free now';

const iconOf = (amenity) =>
  Object.hasOwn(AMENITY_ICONS, amenity) ? AMENITY_ICONS[amenity] : 'check';

const ListingScreen = ({
  route: {
    params: { id },
  },
  navigation,
}) => (
  <PublishedDetail view={listingView} id={id} corner={<SaveButton id={id} />}>
    {(listing, { isMine }) => (
      <>
        <Row wrap>
          {factsOf(listing).map((fact) => (
            <Pill key={fact.icon} tone="info" {...fact} />
          ))}
          {listing.availableFrom && (
            <Pill
              tone="info"
              icon="calendar-check-outline"
              label={availability(listing.availableFrom)}
            />
          )}
        </Row>
        <PropertyCheckCard listing={listing} isMine={isMine} />
        {!isMine && <OwnerCard view={listingView} record={listing} />}
        {listing.description !== '' && (
          <Section title="About this home" gap={6}>
            <Text selectable>{listing.description}</Text>
          </Section>
        )}
        <HabitMatch listing={listing} isMine={isMine} />
        {listing.amenities.length > 0 && (
          <Section title="Amenities" gap={8}>
            <Row wrap>
              {listing.amenities.map((amenity) => (
                <Pill key={amenity} icon={iconOf(amenity)} label={amenity} />
              ))}
            </Row>
          </Section>
        )}
        <Section title="What it costs" gap={8}>
          <MoveInCosts listing={listing} />
        </Section>
        {hasRentRange(listing) && (
          <Section title="Rents nearby" gap={8}>
            <FairRent listing={listing} />
          </Section>
        )}
        <AreaSafetyCard areaKey={areaKeyOf(listing)} areaName={listing.areaName} />
        <Button
          title="Draft an agreement"
          icon="file-sign"
          variant="secondary"
          onPress={() => navigation.navigate('NewAgreement', { listingId: id })}
        />
      </>
    )}
  </PublishedDetail>
);

export default ListingScreen;
