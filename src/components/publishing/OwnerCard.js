import { tones } from '../../theme';
import { formatDate, formatMonth } from '../../utils/format';
import Card from '../common/Card';
import Text from '../common/Text';
import PersonLine from '../people/PersonLine';

const CHECKED = {
  id: 'their ID and a selfie',
  landlord: 'their ID, a selfie and a property document',
};

/** Who posted, and exactly what was checked of them. */
const OwnerCard = ({ view, record }) => {
  const { owner } = record;
  return (
    <Card tone="verified">
      <PersonLine
        person={owner}
        detail={`${view.badgeOf(record)} · Joined ${formatMonth(owner.joinedMonth)}`}
      />
      <Text variant="meta" color={tones.verified.text}>
        We checked {CHECKED[owner.badge.level]} on {formatDate(owner.badge.verifiedOn)}. Even so,
        see it in person before you pay.
      </Text>
    </Card>
  );
};

export default OwnerCard;
