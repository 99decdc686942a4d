import { formatRupees } from '../../../rules/money';
import { useRecentEstimates } from '../../hooks/estimates';
import { colors, tones } from '../../theme';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import QueryView from '../common/QueryView';
import Section from '../common/Section';
import Skeleton from '../common/Skeleton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeHome } from './describeHome';

const EstimateRow = ({ estimate, onPress }) => {
  const { title, details } = describeHome(estimate);
  const figure = (
    <Stack gap={0}>
      <Text variant="strong" color={colors.action} align="right">
        {formatRupees(estimate.median)}
      </Text>
      <Text variant="meta" align="right" color={estimate.lowConfidence && tones.caution.text}>
        {estimate.lowConfidence ? 'Low confidence' : timeAgo(estimate.createdAt)}
      </Text>
    </Stack>
  );
  return <ListRow title={title} detail={details} trailing={figure} onPress={onPress} />;
};

const RecentEstimates = ({ onOpen }) => (
  <Section title="Recent estimates">
    <QueryView query={useRecentEstimates()} skeleton={<Skeleton count={1} />}>
      {(estimates) =>
        estimates.length === 0 ? (
          <Text variant="meta">Each estimate is kept here, so that you can compare areas.</Text>
        ) : (
          <Card flush>
            {estimates.map((estimate) => (
              <EstimateRow key={estimate.id} estimate={estimate} onPress={() => onOpen(estimate)} />
            ))}
          </Card>
        )
      }
    </QueryView>
  </Section>
);

export default RecentEstimates;
