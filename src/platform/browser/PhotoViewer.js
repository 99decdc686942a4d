import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import { colors, space } from '../../theme';

const PhotoViewer = ({ uris, index: firstIndex, onClose }) => {
  const [index, setIndex] = useState(firstIndex);
  const step = (by) => setIndex((index + by + uris.length) % uris.length);

  return (
    <Modal aria-label="Photos" onRequestClose={onClose}>
      <View style={styles.viewer}>
        <IconButton
          icon="close"
          label="Close"
          variant="raised"
          onPress={onClose}
          style={styles.close}
        />
        <Image
          source={uris[index]}
          accessibilityLabel={`Photo ${index + 1}`}
          contentFit="contain"
          style={styles.photo}
        />
        {uris.length > 1 && (
          <View style={styles.steps}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="raised"
              onPress={() => step(-1)}
            />
            <Text variant="label" color={colors.white}>
              {index + 1} of {uris.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="raised"
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.ink, flex: 1, gap: space.gap, paddingVertical: space.gutter },
  close: { alignSelf: 'flex-end', marginRight: space.gutter },
  photo: { flex: 1 },
  steps: { alignItems: 'center', alignSelf: 'center', flexDirection: 'row', gap: 24 },
});

export default PhotoViewer;
