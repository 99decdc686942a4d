import Card from '../common/Card';
import DiscLine from '../common/DiscLine';
import Section from '../common/Section';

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
        <DiscLine key={title} icon={icon} tone="caution" text={title} />
      ))}
    </Card>
  </Section>
);

export default KnownTricks;
