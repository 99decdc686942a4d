import { StyleSheet, View } from 'react-native';
import { BADGES } from '../../../rules/kyc';
import { tones } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from './Avatar';

/** Someone's avatar, first name and tick, over a `detail`. Children go at the far end. */
const PersonLine = ({ person, detail, size, children }) => (
  <Row gap={10}>
    <Avatar person={person} size={size} />
    <Stack gap={0} grow>
      <Row gap={4}>
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {person?.firstName ?? 'Deleted user'}
        </Text>
        {person?.badge && (
          <View accessible role="img" aria-label={BADGES[person.badge.level]}>
            <Icon name="check-decagram" size={16} color={tones.verified.text} />
          </View>
        )}
      </Row>
      {detail ? <Text variant="meta">{detail}</Text> : null}
    </Stack>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});

export default PersonLine;
