import { COMPARABLE_KM } from '../../../../rules/estimates';
import { formatRupees } from '../../../../rules/money';
import { formatPhone } from '../../../../rules/phone';
import Notice from '../../common/Notice';
import Text from '../../common/Text';
import FactTable from './FactTable';
import PhotoPair from './PhotoPair';

const Copies = ({ copies }) => copies.map((copy) => <PhotoPair key={copy.url} copy={copy} />);

const Rents = ({ rent, range: { low, median, high, comparables } }) => (
  <FactTable
    facts={{
      Asked: formatRupees(rent),
      'Local median': formatRupees(median),
      'Usual range': `${formatRupees(low)} to ${formatRupees(high)}`,
      'Compared with': `${comparables} homes within ${COMPARABLE_KM} km`,
    }}
  />
);

const Identifiers = ({ phones, upiIds }) => (
  <FactTable facts={{ Phone: phones.map(formatPhone).join(', '), 'UPI ID': upiIds.join(', ') }} />
);

const Tricks = ({ tricks }) => tricks.map((trick) => <Text key={trick}>{trick}</Text>);

const Quote = ({ quote }) => <Text variant="strong">“{quote}”</Text>;

const LOOKS = {
  reused_photo: ['image-multiple-outline', Copies],
  low_rent: ['trending-down', Rents],
  confirmed_identifier: ['alert-octagon-outline', Identifiers],
  scam_pattern: ['alert-outline', Tricks],
  advance: ['cash-fast', Quote],
  brokerage: ['account-cash-outline', Quote],
  exclusion: ['account-cancel-outline', Quote],
};

/** What one of the vetting rules found, with its evidence. */
const Finding = ({ finding: { code, reason, ...evidence } }) => {
  const [icon, Evidence] = LOOKS[code];
  return (
    <Notice tone="caution" icon={icon} title={reason}>
      <Evidence {...evidence} />
    </Notice>
  );
};

export default Finding;
