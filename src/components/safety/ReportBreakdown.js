import { StyleSheet, View } from 'react-native';
import { SAFETY_CATEGORIES, TIMES_OF_DAY } from '../../../rules/safety';
import { counted } from '../../../rules/text';
import { colors, radius } from '../../theme';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { CATEGORY_ICONS, TIME_ICONS } from './looks';

const spokenAs = (label, count) => ({
  accessible: true,
  role: 'img',
  'aria-label': `${label}: ${counted(count, 'report')}`,
});

const ReportBreakdown = ({ standing: { reportCount, perCategory, perTimeOfDay } }) => (
  <Card>
    {Object.entries(SAFETY_CATEGORIES).map(([category, label]) => (
      <Row key={category} {...spokenAs(label, perCategory[category])}>
        <View style={styles.name}>
          <Fact icon={CATEGORY_ICONS[category]}>{label}</Fact>
        </View>
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${(100 * perCategory[category]) / reportCount}%` }]}
          />
        </View>
        <Text variant="label" align="right" style={styles.count}>
          {perCategory[category]}
        </Text>
      </Row>
    ))}
    <Row style={styles.times}>
      {Object.entries(TIMES_OF_DAY).map(([time, label]) => (
        <Stack key={time} gap={0} grow style={styles.time} {...spokenAs(label, perTimeOfDay[time])}>
          <Text variant="heading">{perTimeOfDay[time]}</Text>
          <Fact icon={TIME_ICONS[time]}>{label}</Fact>
        </Stack>
      ))}
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  name: { minWidth: '38%' },
  track: { backgroundColor: colors.chip, borderRadius: radius.pill, flex: 1 },
  bar: { backgroundColor: colors.brand, borderRadius: radius.pill, height: 10 },
  count: { minWidth: 24 },
  times: { borderTopColor: colors.border, borderTopWidth: 1, marginTop: 2, paddingTop: 10 },
  time: { alignItems: 'center' },
});

export default ReportBreakdown;
