import { hasRentRange, RENT_MARKS } from '../../../rules/fairRent';
import { areaKeyOf } from '../../../rules/geo';
import { FURNISHINGS, moveInTotal } from '../../../rules/listings';
import { formatRupees, groupDigits } from '../../../rules/money';
import { PROPERTY_BADGE } from '../../../rules/propertyChecks';
import { useFairRent } from '../../hooks/listings';
import { useAreaScore } from '../../hooks/safety';
import { colors, tones } from '../../theme';
import Fact from '../common/Fact';
import Text from '../common/Text';
import { listingView } from '../listings/listingView';
import { RENT_LOOKS } from '../listings/rentLooks';
import { toneOfScore, wordsForScore } from '../safety/looks';

const Aside = (props) => <Text variant="meta" {...props} />;

const Unloaded = ({ query }) => <Aside>{query.isFetching ? 'Loading…' : 'Not loaded'}</Aside>;

const amountRow = (label, amountOf) => ({
  label,
  Cell: ({ listing, listings }) => {
    const amount = amountOf(listing);
    const amounts = listings.map(amountOf);
    return (
      <>
        <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(amount)}
        </Text>
        {amount === Math.min(...amounts) && amount < Math.max(...amounts) && (
          <Text variant="tag" color={colors.action}>
            Lowest
          </Text>
        )}
      </>
    );
  },
});

const amenityRow = (amenity) => ({
  key: `amenity ${amenity}`,
  label: amenity,
  Cell: ({ listing }) =>
    listing.amenities.includes(amenity) ? (
      <Fact icon="check-circle">Yes</Fact>
    ) : (
      <Aside color={colors.muted}>Not listed</Aside>
    ),
});

const FairRentCell = ({ listing }) => {
  const query = useFairRent(listing);
  if (!hasRentRange(listing)) return <Aside>No range for a shared home</Aside>;
  if (!query.data) return <Unloaded query={query} />;
  const { mark } = query.data;
  if (!mark) return <Aside>Too few homes to tell</Aside>;
  return (
    <Text variant="label" color={tones[RENT_LOOKS[mark].tone].text}>
      {RENT_MARKS[mark]}
    </Text>
  );
};

const SizeCell = ({ listing: { sqft } }) =>
  sqft ? <Text variant="label">{groupDigits(sqft)} sq ft</Text> : <Aside>Not given</Aside>;

const FurnishingCell = ({ listing }) => (
  <Text variant="label">{FURNISHINGS[listing.furnishing]}</Text>
);

const ScoreCell = ({ listing }) => {
  const query = useAreaScore(areaKeyOf(listing));
  if (!query.data) return <Unloaded query={query} />;
  const { score } = query.data;
  return (
    <>
      {score !== null && (
        <Text variant="strong" color={tones[toneOfScore(score)].text}>
          {score} / 100
        </Text>
      )}
      <Aside>{wordsForScore(score)}</Aside>
    </>
  );
};

const BadgeCell = ({ listing }) =>
  [listingView.badgeOf(listing), listing.propertyVerifiedOn && PROPERTY_BADGE]
    .filter(Boolean)
    .map((badge) => (
      <Text key={badge} variant="tag" color={tones.verified.text}>
        {badge}
      </Text>
    ));

const ROWS = [
  amountRow('Monthly rent', ({ rent }) => rent),
  { label: 'Against nearby rents', Cell: FairRentCell },
  amountRow('Deposit', ({ deposit }) => deposit),
  amountRow('Total to move in', moveInTotal),
  { label: 'Size', Cell: SizeCell },
  { label: 'Furnishing', Cell: FurnishingCell },
  { label: 'Area safety score', Cell: ScoreCell },
  { label: 'What we checked', Cell: BadgeCell },
];

/** What listings are compared on, as `{label, Cell}`, ending with each amenity that any one has. */
export const comparedRows = (listings) => [
  ...ROWS,
  ...[...new Set(listings.flatMap(({ amenities }) => amenities))].map(amenityRow),
];
