import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePhotoUris } from '../../hooks/media';
import { colors } from '../../theme';

/** A picture on the server, or a local file. One that `isPrivate` is read with the user's token. */
const Photo = ({ url, label = '', size = 'thumb', isPrivate = false, style, ...props }) => (
  <Image
    source={usePhotoUris([url], { size, isPrivate })[0]}
    accessibilityLabel={label}
    cachePolicy={isPrivate ? 'memory' : 'disk'}
    recyclingKey={url}
    style={[styles.photo, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.border },
});

export default Photo;
