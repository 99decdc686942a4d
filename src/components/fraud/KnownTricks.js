import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** By the code of each scam signal. */
export const TRICKS = {
  visit_fee: { icon: 'ticket-outline', title: 'A fee or gate pass to visit' },
  advance_unseen: { icon: 'cash-fast', title: 'A token before you see the place' },
  absent_owner: { icon: 'airplane', title: 'An owner abroad, keys by courier' },
  posted_officer: {
    icon: 'card-account-details-star-outline',
    title: 'An “army officer” who cannot meet',
  },
  pay_to_receive: { icon: 'qrcode-scan', title: 'A scan or PIN to “receive” money' },
  code_request: { icon: 'form-textbox-password', title: 'A request for your OTP' },
};

const KnownTricks = () => (
  <Section title="Tricks to watch for">
    <Card>
      {Object.values(TRICKS).map(({ icon, title }) => (
        <Row key={title} gap={12}>
          <IconDisc icon={icon} tone="caution" size={34} />
          <Stack grow>
            <Text>{title}</Text>
          </Stack>
        </Row>
      ))}
    </Card>
  </Section>
);

export default KnownTricks;
