import { StyleSheet } from 'react-native';
import { radius, tones } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const Pill = ({ label, icon, tone = 'neutral', style }) => {
  const { fill, border, text } = tones[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: fill, borderColor: border }, style]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="tag" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});

export default Pill;
