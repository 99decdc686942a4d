import { StyleSheet, View } from 'react-native';
import { useUploadProgress } from '../../stores/outbox';
import { colors, radius, tones } from '../../theme';
import { formatClock } from '../../utils/chatRows';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoStrip from '../media/PhotoStrip';
import DeliveryMark, { DELIVERY } from './DeliveryMark';

const PHOTO_SIDE = 232;
const LOOKS = {
  mine: { fill: colors.action, text: colors.white, meta: colors.brandSoft },
  theirs: { fill: colors.border, text: colors.ink, meta: colors.secondary },
  failed: { fill: tones.danger.border, text: colors.ink, meta: colors.body },
};

const useStamp = ({ entry, status, sentAt }) => {
  const uploaded = useUploadProgress((shares) => shares[entry?.clientId]);
  if (!entry) return formatClock(sentAt);
  const isUploading = status === 'queued' && uploaded !== undefined && !entry.imageUrl;
  return isUploading ? `Uploading ${Math.round(uploaded * 100)}%` : DELIVERY[status].label;
};

/** `byline` names the sender where the screen's title does not. */
const Bubble = ({ row, byline }) => {
  const { isMine, status, text, imageUrl } = row;
  const side = isMine ? 'mine' : 'theirs';
  const look = LOOKS[status] ?? LOOKS[side];
  const stamp = useStamp(row);
  const words = text ?? (imageUrl ? null : 'This photo was deleted.');

  return (
    <View
      style={[
        styles.bubble,
        styles[side],
        imageUrl && styles.photo,
        { backgroundColor: look.fill },
      ]}
    >
      {imageUrl && <PhotoStrip key={imageUrl} urls={[imageUrl]} side={PHOTO_SIDE} isPrivate />}
      <Row wrap gap={0} align="flex-end" style={styles.words}>
        {words && (
          <Text selectable color={look.text} style={styles.text}>
            {words}
          </Text>
        )}
        <Row gap={3} style={styles.stamp}>
          <Text variant="meta" color={look.meta} style={styles.small}>
            {byline ? `${byline} · ${stamp}` : stamp}
          </Text>
          {isMine && <DeliveryMark status={status} color={look.meta} />}
        </Row>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: { borderRadius: radius.photo, maxWidth: '84%', padding: 4 },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  photo: { width: PHOTO_SIDE + 8 },
  words: { paddingHorizontal: 8, paddingVertical: 3 },
  text: { maxWidth: '100%' },
  stamp: { marginLeft: 'auto', paddingLeft: 10 },
  small: { fontSize: 11 },
});

export default Bubble;
