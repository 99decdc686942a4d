import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

const STEPS = [
  { label: 'Your documents', icon: 'card-account-details-outline' },
  { label: 'Our check', icon: 'magnify' },
  { label: 'Your badge', icon: 'check-decagram-outline' },
];
const DISC = 44;

/** The way to a badge, of which `done` steps are behind. */
const KycSteps = ({ done }) => (
  <Row
    accessible
    role="img"
    aria-label={`${done} of ${STEPS.length} steps done`}
    gap={0}
    align="flex-start"
  >
    <View style={styles.line} />
    {STEPS.map(({ label, icon }, index) => (
      <Stack key={label} gap={6} grow style={styles.step}>
        {index < done ? (
          <IconDisc icon="check-bold" tone="verified" size={DISC} />
        ) : (
          <IconDisc icon={icon} tone={index === done ? 'info' : 'neutral'} size={DISC} />
        )}
        <Text
          variant="tag"
          align="center"
          color={index === done ? colors.action : colors.secondary}
        >
          {label}
        </Text>
      </Stack>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  line: {
    backgroundColor: colors.border,
    height: 2,
    left: '17%',
    position: 'absolute',
    right: '17%',
    top: DISC / 2,
  },
  step: { alignItems: 'center' },
});

export default KycSteps;
