import { compareHabits } from '../../../rules/habits';
import { useMe } from '../../hooks/accounts';
import { tones } from '../../theme';
import Fact from '../common/Fact';
import Row from '../common/Row';
import VerifiedMark from '../propertyChecks/VerifiedMark';
import PublishedCard from '../publishing/PublishedCard';
import SaveButton from '../saved/SaveButton';
import { factsOf } from './facts';
import { listingView } from './listingView';

const ListingCard = ({ listing, area }) => {
  const me = useMe();
  const isMine = listing.ownerId === me.id;
  const shared = compareHabits(listing.habits, me.habits).filter(({ matches }) => matches);

  return (
    <PublishedCard
      view={listingView}
      record={listing}
      area={area}
      corner={!isMine && <SaveButton id={listing.id} />}
    >
      <Row gap={14} rowGap={4} wrap>
        {factsOf(listing).map(({ icon, label }) => (
          <Fact key={icon} icon={icon}>
            {label}
          </Fact>
        ))}
      </Row>
      <VerifiedMark listing={listing} />
      {!isMine && shared.length > 0 && (
        <Fact icon="check-circle" iconColor={tones.verified.text}>
          Like you: {shared.map(({ label }) => label.toLowerCase()).join(', ')}
        </Fact>
      )}
    </PublishedCard>
  );
};

export default ListingCard;
