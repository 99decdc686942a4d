import { StyleSheet } from 'react-native';
import { useDeskChanges } from '../../hooks/desk';
import { confirm } from '../../stores/confirmation';
import { radius, space } from '../../theme';
import { toast } from '../../utils/toast';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Photo from '../media/Photo';

const ManagedAd = ({ ad: { id, title, imageUrl, linkUrl, isActive }, onEdit }) => {
  const { editAd, removeAd } = useDeskChanges();
  const toggle = () => editAd(id, { isActive: !isActive }).catch(toast.failed);

  const remove = async () => {
    const message = 'This cannot be undone. To keep it for later, turn it off instead.';
    if (await confirm({ title: 'Delete this ad?', message, action: 'Delete ad' })) {
      await removeAd(id).then(() => toast.done('Ad deleted'), toast.failed);
    }
  };

  return (
    <Card style={styles.card}>
      <Photo url={imageUrl} isPrivate style={styles.banner} />
      <Stack gap={8} style={styles.words}>
        <Row align="flex-start">
          <Stack gap={0} grow>
            <Text variant="strong">{title}</Text>
            <Text variant="meta" numberOfLines={1}>
              {linkUrl}
            </Text>
          </Stack>
          <Pill label={isActive ? 'On' : 'Off'} tone={isActive ? 'verified' : 'neutral'} />
        </Row>
        <Row wrap>
          <Button
            title={isActive ? 'Turn off' : 'Turn on'}
            variant="secondary"
            size="sm"
            onPress={toggle}
          />
          <Button title="Edit" variant="secondary" size="sm" onPress={onEdit} />
          <Button title="Delete" variant="warning" size="sm" onPress={remove} />
        </Row>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.card },
  banner: { aspectRatio: 3, borderRadius: radius.field, maxWidth: '100%', width: 328 },
  words: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
});

export default ManagedAd;
