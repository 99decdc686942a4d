import { useNavigation } from '@react-navigation/native';
import { NAMESAKES, NO_MATCH } from '../../../rules/fraud';
import { formatPhone } from '../../../rules/phone';
import { useFraudSearch } from '../../hooks/fraud';
import Notice from '../common/Notice';
import PagedList from '../common/PagedList';
import RegisterEntry from './RegisterEntry';

const DO_NOT_PAY =
  'Do not pay, and share no ID or OTP. If you have paid, call 1930 now and file at cybercrime.gov.in.';

const HEADLINES = {
  phone: { tone: 'danger', title: 'This number is in the fraud register', message: DO_NOT_PAY },
  upiId: { tone: 'danger', title: 'This UPI ID matches the fraud register', message: DO_NOT_PAY },
  name: { tone: 'caution', title: 'A name alone proves nothing', message: NAMESAKES },
};

/** `asked` is what readSearch gave. */
const RegisterResults = ({ asked: { by, value } }) => {
  const navigation = useNavigation();
  const query = useFraudSearch(value);

  return (
    <PagedList
      query={query}
      header={query.data?.length > 0 && <Notice {...HEADLINES[by]} />}
      renderRow={(entry) => <RegisterEntry entry={entry} />}
      empty={{
        icon: 'help-circle-outline',
        tone: 'neutral',
        title: `No confirmed report on\n${by === 'phone' ? formatPhone(value) : `“${value}”`}`,
        message: NO_MATCH,
        action: {
          title: 'Check their message',
          variant: 'secondary',
          onPress: () => navigation.setParams({ tool: 'message' }),
        },
      }}
    />
  );
};

export default RegisterResults;
