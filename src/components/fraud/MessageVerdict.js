import { tones } from '../../theme';
import Card from '../common/Card';
import DiscLine from '../common/DiscLine';
import Icon from '../common/Icon';
import Revealed from '../common/Revealed';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { TRICKS } from './KnownTricks';

const VERDICTS = {
  danger: {
    tone: 'danger',
    icon: 'alert-octagon',
    title: 'This names a known fraudster',
    advice: 'Stop replying, and keep the chat as evidence.',
  },
  caution: {
    tone: 'caution',
    icon: 'alert',
    title: 'This looks like a scam',
    advice: 'Pay nothing and share nothing until you have met them.',
  },
  none: {
    tone: 'neutral',
    icon: 'help-circle-outline',
    title: 'No known trick found',
    advice: 'That does not make it safe. See the place and meet the owner before you pay.',
  },
};
const IN_REGISTER = {
  icon: 'account-alert-outline',
  title: 'Confirmed in our register',
  tone: 'danger',
};

const Signal = ({ code, message }) => {
  const { icon, title, tone = 'caution' } = TRICKS[code] ?? IN_REGISTER;
  return (
    <Card>
      <DiscLine icon={icon} tone={tone} align="flex-start" title={title} detail={message} />
    </Card>
  );
};

const MessageVerdict = ({ risk, signals }) => {
  const { tone, icon, title, advice } = VERDICTS[risk];
  const color = tones[tone].text;

  return (
    <Revealed role="alert">
      <Card tone={tone}>
        <Row gap={12}>
          <Icon name={icon} size={34} color={color} />
          <Stack gap={0} grow>
            <Text variant="heading" color={color}>
              {title}
            </Text>
            <Text variant="meta" color={color}>
              {advice}
            </Text>
          </Stack>
        </Row>
      </Card>
      {signals.map((signal) => (
        <Signal key={signal.message} {...signal} />
      ))}
    </Revealed>
  );
};

export default MessageVerdict;
