import { StyleSheet } from 'react-native';
import Row from '../../common/Row';
import Stack from '../../common/Stack';
import Text from '../../common/Text';

/** `facts` maps each label to its value. One without a value is left out. */
const FactTable = ({ facts }) => (
  <Row wrap align="flex-start" gap={10}>
    {Object.entries(facts)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <Stack key={label} gap={0} style={styles.fact}>
          <Text variant="meta">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Stack>
      ))}
  </Row>
);

const styles = StyleSheet.create({
  fact: { flexShrink: 1, minWidth: 120, paddingRight: 18 },
});

export default FactTable;
