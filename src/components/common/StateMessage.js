import { StyleSheet } from 'react-native';
import Button from './Button';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

/** Stands where content would, and says what to do next. `action` is a Button's props. */
const StateMessage = ({ icon, tone, title, message, action }) => (
  <Stack style={styles.frame}>
    <IconDisc icon={icon} tone={tone} size={72} />
    <Stack gap={4} style={styles.words}>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message && <Text align="center">{message}</Text>}
    </Stack>
    {action && <Button {...action} />}
  </Stack>
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: 16, paddingHorizontal: 24, paddingVertical: 40 },
  words: { alignSelf: 'stretch' },
});

export default StateMessage;
