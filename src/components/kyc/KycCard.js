import { useNavigation } from '@react-navigation/native';
import { BADGES, KYC_STATUSES } from '../../../rules/kyc';
import { useMe } from '../../hooks/accounts';
import { formatDate } from '../../utils/format';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const LOOKS = {
  none: () => ({
    tone: 'info',
    icon: 'card-account-details-outline',
    detail: 'Verify your ID to post and sell',
  }),
  pending: () => ({
    tone: 'caution',
    icon: 'clock-outline',
    detail: 'We are checking your documents',
  }),
  rejected: ({ kycRejectReason }) => ({
    tone: 'danger',
    icon: 'alert-circle-outline',
    detail: kycRejectReason,
  }),
  approved: ({ badge }) => ({
    tone: 'verified',
    icon: 'check-decagram',
    title: BADGES[badge.level],
    detail: `Checked on ${formatDate(badge.verifiedOn)}`,
  }),
};

const KycCard = () => {
  const navigation = useNavigation();
  const me = useMe();
  const look = LOOKS[me.kycStatus](me);
  return (
    <Card tone={look.tone} flush>
      <ListRow
        title={KYC_STATUSES[me.kycStatus]}
        {...look}
        onPress={() => navigation.navigate('Kyc')}
      />
    </Card>
  );
};

export default KycCard;
