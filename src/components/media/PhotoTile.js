import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Photo from './Photo';

/** One photo in a form: uploading (`progress` from 0 to 1), failed (`onRetry`), or done. */
const PhotoTile = ({ label, preview, progress, onRetry, onRemove }) => (
  <View style={tileStyles.tile}>
    {preview ? (
      <Photo url={preview} label={label} isPrivate style={StyleSheet.absoluteFill} />
    ) : (
      <View style={[tileStyles.cover, tileStyles.sealed]}>
        <Icon name="lock-check-outline" size={26} color={tones.verified.text} />
        <Text variant="tag" color={tones.verified.text}>
          Uploaded
        </Text>
      </View>
    )}
    {progress !== undefined && (
      <View role="progressbar" aria-label={`Uploading ${label}`} style={tileStyles.cover}>
        <Text variant="tag" color={colors.white}>
          {Math.round(progress * 100)}%
        </Text>
        <View style={tileStyles.track}>
          <View style={[tileStyles.done, { width: `${progress * 100}%` }]} />
        </View>
      </View>
    )}
    {onRetry && (
      <Touchable aria-label={`Retry ${label}`} onPress={onRetry} style={tileStyles.cover}>
        <Icon name="refresh" size={26} color={colors.white} />
        <Text variant="tag" color={colors.white}>
          Retry
        </Text>
      </Touchable>
    )}
    <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={tileStyles.remove}>
      <Icon name="close" size={16} color={colors.ink} style={tileStyles.cross} />
    </Touchable>
  </View>
);

export const tileStyles = StyleSheet.create({
  tile: { borderRadius: radius.card, height: 104, overflow: 'hidden', width: 104 },
  cover: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    gap: 4,
    justifyContent: 'center',
  },
  sealed: { backgroundColor: tones.verified.border },
  track: {
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
    overflow: 'hidden',
    width: 72,
  },
  done: { backgroundColor: colors.white, height: 4 },
  remove: {
    alignItems: 'flex-end',
    height: space.touch,
    padding: 5,
    position: 'absolute',
    right: 0,
    width: space.touch,
  },
  cross: { backgroundColor: colors.white, borderRadius: 12, overflow: 'hidden', padding: 4 },
});

export default PhotoTile;
