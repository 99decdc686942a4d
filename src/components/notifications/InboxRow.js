import { useLinkTo } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { links } from '../../../rules/links';
import { useMarkRead } from '../../hooks/notifications';
import { colors, radius } from '../../theme';
import { timeAgo } from '../../utils/format';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Stack from '../common/Stack';
import Text from '../common/Text';

// By how the link to the subject begins.
const ICONS = [
  [links.kyc, 'check-decagram-outline'],
  [links.profile, 'account-outline'],
  [links.listing(''), 'home-city-outline'],
  [links.item(''), 'sofa-outline'],
  [links.thread(''), 'message-text-outline'],
  [links.post(''), 'bullhorn-outline'],
  [links.areaSafety(''), 'shield-alert-outline'],
  [links.myFraudReports, 'account-alert-outline'],
  [links.property(''), 'key-outline'],
  [links.maintenance, 'wrench-outline'],
  [links.maintenanceRequest(''), 'wrench-outline'],
];

const iconFor = (link) => ICONS.find(([start]) => link?.startsWith(start))?.[1] ?? 'bell-outline';

const InboxRow = ({ notification: { id, title, body, urgency, link, readAt, createdAt } }) => {
  const linkTo = useLinkTo();
  const markRead = useMarkRead();
  const when = timeAgo(createdAt);

  const open = () => {
    if (!readAt) markRead.mutate(id);
    if (link) linkTo(link);
  };

  return (
    <Card
      role={link ? 'link' : 'button'}
      aria-label={[!readAt && 'Unread', title, body, when].filter(Boolean).join('. ')}
      tone={readAt ? undefined : 'info'}
      onPress={open}
      style={styles.card}
    >
      <IconDisc icon={iconFor(link)} tone={urgency === 'emergency' ? 'danger' : 'info'} />
      <Stack gap={2} grow>
        <Text variant="strong">{title}</Text>
        {body !== '' && <Text>{body}</Text>}
        <Text variant="meta">{when}</Text>
      </Stack>
      {!readAt && <View style={styles.dot} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  dot: {
    backgroundColor: colors.action,
    borderRadius: radius.pill,
    height: 10,
    marginTop: 6,
    width: 10,
  },
});

export default InboxRow;
