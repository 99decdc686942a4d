import { COMPARABLE_DAYS, COMPARABLE_KM } from '../../../rules/estimates';
import { RENT_MARKS } from '../../../rules/fairRent';
import { TYPES } from '../../../rules/listings';
import { useFairRent } from '../../hooks/listings';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import RangeBar from '../estimates/RangeBar';

const whyNoRange = ({ data, isPaused, isError }) => {
  if (data) return 'Too few homes like this are listed nearby to say what is usual.';
  if (isPaused) return 'Nearby rents will load when you are back online.';
  return isError ? "Couldn't load nearby rents." : 'Looking at nearby rents…';
};

/** A rental's rent on the range of those around it. */
const FairRent = ({ listing }) => {
  const query = useFairRent(listing);
  const { range, mark } = query.data ?? {};

  if (!range) {
    return (
      <Card>
        <Text variant="meta">{whyNoRange(query)}</Text>
        {query.isError && (
          <Button title="Retry" variant="secondary" size="sm" onPress={() => query.refetch()} />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="strong">This rent is {RENT_MARKS[mark].toLowerCase()}</Text>
      <RangeBar range={range} pin={{ label: 'This home', rent: listing.rent }} />
      <Text variant="meta">
        The middle half of what {range.comparables} rentals of this type ({TYPES[listing.type]}) ask
        within {COMPARABLE_KM} km, listed in the last {COMPARABLE_DAYS} days. Size and furnishing
        move a rent too.
      </Text>
    </Card>
  );
};

export default FairRent;
