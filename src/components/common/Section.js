import { StyleSheet } from 'react-native';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const Section = ({ title, action, gap, children }) => (
  <Stack gap={gap}>
    <Row wrap rowGap={0}>
      <Stack style={styles.title}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </Stack>
      {action}
    </Row>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  title: { flexBasis: '50%', flexGrow: 1 },
});

export default Section;
