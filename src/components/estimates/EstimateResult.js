import {
  COMPARABLE_DAYS,
  COMPARABLE_KM,
  DEMAND_DAYS,
  DEMANDS,
  ESTIMATE_DISCLAIMER,
  MEDIUM_DEMAND,
} from '../../../rules/estimates';
import { formatRupees } from '../../../rules/money';
import { counted } from '../../../rules/text';
import { colors } from '../../theme';
import { formatDate } from '../../utils/format';
import Card from '../common/Card';
import DiscLine from '../common/DiscLine';
import Pill from '../common/Pill';
import Revealed from '../common/Revealed';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeHome } from './describeHome';
import RangeBar from './RangeBar';

const { from, to } = MEDIUM_DEMAND;
const DEMAND_LOOKS = {
  low: { icon: 'speedometer-slow', inquiries: `Under ${from}` },
  medium: { icon: 'speedometer-medium', inquiries: `${from} to ${to}` },
  high: { icon: 'speedometer', inquiries: `Over ${to}` },
};

const Headline = ({ title, detail, rent, variant }) => (
  <Stack gap={2}>
    <Text variant="heading" role="heading" aria-level={2}>
      {title}
    </Text>
    <Text variant="meta">{detail}</Text>
    <Row gap={6} align="baseline" wrap>
      <Text variant={variant} color={colors.action}>
        {formatRupees(rent)}
      </Text>
      <Text variant="meta">/ month</Text>
    </Row>
  </Stack>
);

/** Place it in a Scroller, which brings each new estimate into sight. */
const EstimateResult = ({ estimate }) => {
  const { median, demand, comparables, lowConfidence, littleData, tailored, createdAt } = estimate;
  const { title, details } = describeHome(estimate);
  const { icon, inquiries } = DEMAND_LOOKS[demand];

  return (
    <Revealed subject={estimate} aria-live="polite">
      <Card>
        {lowConfidence && <Pill tone="caution" icon="alert-outline" label="Low confidence" />}
        <Headline
          title={title}
          detail={`Typical rent on ${formatDate(createdAt)}`}
          rent={median}
          variant="hero"
        />
        <RangeBar range={estimate} />
        <Text variant="meta">
          {lowConfidence
            ? 'Too few homes like this are listed nearby, so an AI model gave this range.'
            : 'Half of the homes listed nearby ask a rent in this range.'}
        </Text>
      </Card>
      {tailored && (
        <Card tone="info">
          <Headline
            title="For a home like yours"
            detail={details}
            rent={tailored.median}
            variant="price"
          />
          <RangeBar range={tailored} />
          <Text variant="meta">From the nearest homes, adjusted to match yours.</Text>
        </Card>
      )}
      <Card>
        <DiscLine
          icon={icon}
          title={littleData ? `${DEMANDS[demand]} (little data)` : DEMANDS[demand]}
          detail={
            littleData
              ? 'No listings nearby to measure it by'
              : `${inquiries} inquiries a listing in ${DEMAND_DAYS} days`
          }
        />
        <DiscLine
          icon="home-group"
          title={counted(comparables, 'comparable listing')}
          detail={`Within ${COMPARABLE_KM} km, from the last ${COMPARABLE_DAYS} days`}
        />
      </Card>
      <Text variant="meta">{ESTIMATE_DISCLAIMER}</Text>
    </Revealed>
  );
};

export default EstimateResult;
