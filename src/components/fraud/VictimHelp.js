import { openURL } from 'expo-linking';
import { toast } from '../../utils/toast';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';

const HELP = [
  { title: 'Call 1930', icon: 'phone-outline', url: 'tel:1930' },
  { title: 'cybercrime.gov.in', icon: 'open-in-new', url: 'https://cybercrime.gov.in' },
];
const UNOPENED = { message: 'Dial 1930, or open cybercrime.gov.in in a browser.' };

const VictimHelp = () => (
  <Notice
    icon="lifebuoy"
    title="Already paid? Act now"
    message="Call the cybercrime helpline, file a complaint online and tell your bank. The sooner you do, the better the chance of freezing the money."
  >
    <Row wrap>
      {HELP.map(({ url, ...button }) => (
        <Button
          key={url}
          role="link"
          variant="secondary"
          size="sm"
          grow
          onPress={() => openURL(url).catch(() => toast.failed(UNOPENED))}
          {...button}
        />
      ))}
    </Row>
  </Notice>
);

export default VictimHelp;
