import { RENT_MARKS } from '../../../rules/fairRent';
import { useFairRent } from '../../hooks/listings';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import { RENT_LOOKS } from './rentLooks';

const TO_SEEKER = 'Scams use low rents as bait: see the home before you pay anything.';
const TO_OWNER = 'Seekers are told to take care, so check that you typed it right.';

const RentMark = ({ record, isMine }) => {
  const mark = useFairRent(record).data?.mark;
  if (!mark) return null;
  return mark === 'far_below' ? (
    <Notice
      {...RENT_LOOKS[mark]}
      title={RENT_MARKS[mark]}
      message={`This is under half of the usual rent here. ${isMine ? TO_OWNER : TO_SEEKER}`}
    />
  ) : (
    <Pill {...RENT_LOOKS[mark]} label={RENT_MARKS[mark]} />
  );
};

export default RentMark;
