import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/shallow';
import IconButton from '../../components/common/IconButton';
import { space } from '../../theme';
import { scratchFolder } from './scratchFolder';

const asFile = (dataUri, folder) => {
  const file = new File(folder, `${randomUUID()}.jpg`);
  file.create();
  file.write(dataUri.split(',')[1], { encoding: 'base64' });
  return file.uri;
};

/**
 * The viewer measures each photo first, and Android cannot measure a data: address
 * (React Native issue 57787). So a private photo is a file for as long as it is shown.
 */
const useMeasurable = (givenUris) => {
  const uris = useShallow(() => givenUris)();
  const [images, setImages] = useState(null);
  useEffect(() => {
    const folder = scratchFolder('viewed');
    setImages(uris.map((uri) => ({ uri: uri?.startsWith('data:') ? asFile(uri, folder) : uri })));
    return () => folder.exists && folder.delete();
  }, [uris]);
  return images;
};

// A private photo has no address until it has loaded.
const keyOf = (image, index) => String(index);

const PhotoViewer = ({ uris, index, onClose }) => {
  const images = useMeasurable(uris);
  const { top } = useSafeAreaInsets();

  // The library's own button has no label, and on Android lies under the status bar.
  const CloseButton = useCallback(
    () => (
      <IconButton
        icon="close"
        label="Close"
        variant="raised"
        onPress={onClose}
        style={[styles.close, { marginTop: top + space.gap }]}
      />
    ),
    [onClose, top],
  );

  return (
    images && (
      <ImageViewing
        visible
        images={images}
        imageIndex={index}
        keyExtractor={keyOf}
        HeaderComponent={CloseButton}
        onRequestClose={onClose}
      />
    )
  );
};

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginRight: space.gutter },
});

export default PhotoViewer;
