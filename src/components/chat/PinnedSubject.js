import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AVAILABILITY, contextTitle } from '../../../rules/chat';
import { formatRupees } from '../../../rules/money';
import { colors, radius, space } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Pill from '../common/Pill';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Photo from '../media/Photo';

/** The listing or item that a chat is about. A tap opens it, while it is on show. */
const PinnedSubject = ({ thread }) => {
  const navigation = useNavigation();
  const { availability, photo, price } = thread.context;
  const isItem = thread.contextType === 'item';
  const title = (
    <Text variant="label" color={colors.ink} numberOfLines={1}>
      {contextTitle(thread)}
    </Text>
  );

  if (availability !== 'available') {
    return (
      <Card style={styles.bar}>
        <IconDisc icon={isItem ? 'tag-outline' : 'home-outline'} tone="neutral" />
        <Stack grow>{title}</Stack>
        <Pill label={AVAILABILITY[availability]} tone="caution" style={styles.state} />
      </Card>
    );
  }

  return (
    <Card
      onPress={() => navigation.navigate(isItem ? 'Item' : 'Listing', { id: thread.contextId })}
      style={styles.bar}
    >
      <Photo url={photo} style={styles.photo} />
      <Stack gap={0} grow>
        {title}
        <Text variant="tag" color={colors.action}>
          {price === 0 ? 'Free' : formatRupees(price)}
          {!isItem && ' / month'}
        </Text>
      </Stack>
      <Icon name="chevron-right" color={colors.muted} />
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderRadius: 0,
    borderWidth: 0,
    flexDirection: 'row',
    paddingHorizontal: space.gutter,
    paddingVertical: 8,
  },
  photo: { borderRadius: radius.field, height: 40, width: 52 },
  state: { alignSelf: 'center' },
});

export default PinnedSubject;
