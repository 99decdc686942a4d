import { HALF_LIFE_DAYS, REPORTS_FOR_A_SCORE } from '../../../rules/safety';
import { counted } from '../../../rules/text';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { wordsForScore } from './looks';
import ScoreRing from './ScoreRing';

const ScoreSummary = ({ standing: { score, reportCount, reporterCount, latestReportAt } }) => (
  <Card>
    <Row gap={16}>
      <ScoreRing score={score} />
      <Stack gap={4} grow>
        <Text variant="meta">Safety Score</Text>
        <Text variant="heading">{wordsForScore(score)}</Text>
        {reportCount > 0 && (
          <>
            <Fact icon="account-multiple-outline">
              {counted(reportCount, 'report')} by {counted(reporterCount, 'person', 'people')}
            </Fact>
            <Fact icon="clock-outline">Newest {timeAgo(latestReportAt)}</Fact>
          </>
        )}
      </Stack>
    </Row>
    <Text variant="meta">
      {score === null
        ? `A score needs ${REPORTS_FOR_A_SCORE} reports. Few reports may only mean that few people here use Pakka.`
        : `Each report takes points off 100, and counts half as much after ${HALF_LIFE_DAYS} days. This is what neighbours say, not police data.`}
    </Text>
  </Card>
);

export default ScoreSummary;
