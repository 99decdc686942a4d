import { StyleSheet } from 'react-native';
import { SAFETY_CATEGORIES, SEVERITIES, TIMES_OF_DAY } from '../../../rules/safety';
import { useRefreshSafety } from '../../hooks/safety';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import ReportButton from '../flags/ReportButton';
import PhotoStrip from '../media/PhotoStrip';
import { CATEGORY_ICONS, SEVERITY_TONES, TIME_ICONS } from './looks';

const SafetyReportCard = ({ report }) => {
  const { id, category, severity, timeOfDay, text, photo, isMine, createdAt } = report;
  const refresh = useRefreshSafety();
  const tone = SEVERITY_TONES[severity];
  return (
    <Card role="article">
      <Row gap={10}>
        <IconDisc icon={CATEGORY_ICONS[category]} tone={tone} />
        <Stack gap={0} grow>
          <Text variant="strong">{SAFETY_CATEGORIES[category]}</Text>
          <Text variant="meta">
            {isMine ? 'You' : 'A neighbour'} · {timeAgo(createdAt)}
          </Text>
        </Stack>
        {!isMine && (
          <ReportButton
            targetType="safety_report"
            targetId={id}
            onClosed={refresh}
            style={styles.corner}
          />
        )}
      </Row>
      <Text>{text}</Text>
      {photo && <PhotoStrip urls={[photo]} />}
      <Row wrap>
        <Pill tone={tone} label={`${SEVERITIES[severity]} · ${severity} of 5`} />
        <Pill icon={TIME_ICONS[timeOfDay]} label={TIMES_OF_DAY[timeOfDay]} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  corner: { marginRight: -10 },
});

export default SafetyReportCard;
