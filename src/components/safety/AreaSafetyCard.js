import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../rules/text';
import { useAreaScore } from '../../hooks/safety';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { toneOfScore, wordsForScore } from './looks';
import ScoreRing from './ScoreRing';

/** An area's score in brief. Until that loads, or if it cannot, the card is just the way there. */
const AreaSafetyCard = ({ areaKey, areaName }) => {
  const navigation = useNavigation();
  const { data } = useAreaScore(areaKey);
  const score = data?.score ?? null;
  return (
    <Card tone={toneOfScore(score)}>
      <Row gap={12}>
        <ScoreRing score={score} size="sm" />
        <Stack gap={0} grow>
          <Text variant="strong">{data ? wordsForScore(score) : 'Area safety'}</Text>
          <Text variant="meta">
            {data ? counted(data.reportCount, 'safety report') : 'What neighbours report'} in this
            part of {areaName}
          </Text>
        </Stack>
      </Row>
      <Button
        title="Check area safety"
        variant="secondary"
        size="sm"
        onPress={() => navigation.navigate('AreaSafety', { areaKey })}
      />
    </Card>
  );
};

export default AreaSafetyCard;
