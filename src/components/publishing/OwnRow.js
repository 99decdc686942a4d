import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Photo from '../media/Photo';
import ActionButton from './ActionButton';
import Price from './Price';
import { STATUS_LOOKS } from './statusLooks';

/** One of my listings or items, with its state and any reason for it. */
const OwnRow = ({ view, record }) => {
  const navigation = useNavigation();
  const { id, status, photos, rejectReason } = record;
  const { tone, icon } = STATUS_LOOKS[status];

  return (
    <Card>
      <Touchable
        role="link"
        onPress={() => navigation.navigate(view.routes.one, { id })}
        style={styles.summary}
      >
        <Photo url={photos[0]} isPrivate={status !== 'active'} style={styles.photo} />
        <Stack gap={5} grow>
          <Text variant="strong" numberOfLines={2}>
            {view.titleOf(record)}
          </Text>
          <Price view={view} record={record} variant="label" />
          <Pill tone={tone} icon={icon} label={view.hooks.lifecycle.statuses[status]} />
        </Stack>
      </Touchable>
      {rejectReason && (
        <Text variant="meta" color={colors.danger}>
          {rejectReason}
        </Text>
      )}
      {view.OwnerPrompt && <view.OwnerPrompt view={view} record={record} />}
      {status === 'draft' && (
        <ActionButton view={view} record={record} action="publish" size="sm" />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  photo: { borderRadius: radius.field, height: 84, width: 96 },
});

export default OwnRow;
