import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AVAILABILITY, contextTitle, otherName, previewOf } from '../../../rules/chat';
import { useOutbox } from '../../stores/outbox';
import { useSession } from '../../stores/session';
import { colors, radius, space, tones } from '../../theme';
import { formatClock, formatDay, latestRow } from '../../utils/chatRows';
import CountBubble from '../common/CountBubble';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Photo from '../media/Photo';
import Avatar from '../people/Avatar';
import DeliveryMark from './DeliveryMark';

const shortTime = (iso) => (formatDay(iso) === 'Today' ? formatClock(iso) : formatDay(iso));

const stateOf = ({ closedReason, context }) => {
  if (closedReason === 'blocked_by_me') return 'Blocked';
  return (
    context.title && context.availability !== 'available' && AVAILABILITY[context.availability]
  );
};

const ThreadRow = ({ thread }) => {
  const navigation = useNavigation();
  const { userId } = useSession();
  const latest = latestRow({ thread, entries: useOutbox().entries, userId });
  const { id, context, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const subject = [stateOf(thread), contextTitle(thread)].filter(Boolean).join(' · ');
  const preview = previewOf(latest);
  const warningColor = latest.verdict && tones[latest.verdict.risk].text;
  const spoken = [otherName(thread), subject, isUnread && `${unreadCount} unread`, preview];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { id })}
      style={styles.row}
    >
      <View>
        <Avatar person={thread.other} size={54} />
        {context.photo && <Photo url={context.photo} style={styles.subjectPhoto} />}
      </View>
      <Stack gap={0} grow>
        <Row>
          <Text variant="strong" numberOfLines={1} style={styles.line}>
            {otherName(thread)}
          </Text>
          <Text variant={isUnread ? 'tag' : 'meta'} color={isUnread ? colors.action : colors.muted}>
            {shortTime(latest.sentAt)}
          </Text>
        </Row>
        <Text variant="tag" color={colors.action} numberOfLines={1}>
          {subject}
        </Text>
        <Row gap={4} style={styles.preview}>
          {latest.isMine && <DeliveryMark status={latest.status} color={colors.muted} />}
          {warningColor && <Icon name="alert" size={16} color={warningColor} />}
          <Text
            variant={isUnread ? 'label' : 'meta'}
            color={warningColor}
            numberOfLines={1}
            style={styles.line}
          >
            {preview}
          </Text>
          <CountBubble count={unreadCount} />
        </Row>
      </Stack>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: space.gutter,
    paddingVertical: 11,
  },
  subjectPhoto: {
    borderColor: colors.white,
    borderRadius: radius.field,
    borderWidth: 2,
    bottom: -4,
    height: 28,
    position: 'absolute',
    right: -6,
    width: 28,
  },
  line: { flex: 1 },
  preview: { minHeight: 24 },
});

export default ThreadRow;
