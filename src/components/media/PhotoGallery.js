import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FullScreenPhotos from './FullScreenPhotos';
import Photo from './Photo';

const HEIGHT = 260;

/** Photos to swipe through. A tap opens them full screen. */
const PhotoGallery = ({ urls, isPrivate }) => {
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const [opened, setOpened] = useState(null);

  return (
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={`Open photo ${index + 1}`}
            onPress={() => setOpened(index)}
            style={{ height: HEIGHT, width }}
          >
            {/* The list has already loaded a thumbnail, which shows until the large size arrives. */}
            <Photo url={url} isPrivate={isPrivate} style={StyleSheet.absoluteFill} />
            {Math.abs(index - page) <= 1 && (
              <Photo url={url} size="display" isPrivate={isPrivate} style={styles.large} />
            )}
          </Touchable>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Text variant="tag" color={colors.white} style={styles.counter}>
          {page + 1} / {urls.length}
        </Text>
      )}
      {opened !== null && (
        <FullScreenPhotos
          urls={urls}
          isPrivate={isPrivate}
          index={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.border, height: HEIGHT },
  large: { backgroundColor: 'transparent', flex: 1 },
  counter: {
    backgroundColor: colors.ink,
    borderRadius: radius.pill,
    bottom: 12,
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 4,
    position: 'absolute',
    right: 12,
  },
});

export default PhotoGallery;
