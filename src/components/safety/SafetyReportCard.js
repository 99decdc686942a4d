import { StyleSheet } from 'react-native';
import { SAFETY_CATEGORIES, SEVERITIES, TIMES_OF_DAY } from '../../../rules/safety';
import { useRefreshSafety } from '../../hooks/safety';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import DiscLine from '../common/DiscLine';
import Pill from '../common/Pill';
import Row from '../common/Row';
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
      <DiscLine
        icon={CATEGORY_ICONS[category]}
        tone={tone}
        title={SAFETY_CATEGORIES[category]}
        detail={`${isMine ? 'You' : 'A neighbour'} · ${timeAgo(createdAt)}`}
      >
        {!isMine && (
          <ReportButton
            targetType="safety_report"
            targetId={id}
            onClosed={refresh}
            style={styles.corner}
          />
        )}
      </DiscLine>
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
