import { StyleSheet } from 'react-native';
import { confirm } from '../../stores/confirmation';
import { outbox } from '../../stores/outbox';
import { colors } from '../../theme';
import Button from '../common/Button';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

const DISCARD = {
  title: 'Discard this message?',
  message: 'It was never sent, and you will not get it back.',
  action: 'Discard',
};

const FailedActions = ({ entry }) => (
  <Stack gap={0} style={styles.frame}>
    <Text role="alert" variant="meta" color={colors.danger} align="right">
      {entry.failure}
    </Text>
    <Row gap={0}>
      <Button
        title="Discard"
        icon="trash-can-outline"
        variant="plain"
        size="sm"
        onPress={async () => (await confirm(DISCARD)) && outbox.discard(entry)}
      />
      <Button
        title="Retry"
        icon="refresh"
        variant="plain"
        size="sm"
        onPress={() => outbox.enqueue(entry)}
      />
    </Row>
  </Stack>
);

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-end' },
});

export default FailedActions;
