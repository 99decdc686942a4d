import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FullScreenPhotos from './FullScreenPhotos';
import Photo from './Photo';

const SHAPE = 4 / 3;

/** Photos to swipe through, each whole over a blur of itself. A tap opens them full screen. */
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
            style={[styles.slide, { height: width / SHAPE, width }]}
          >
            <Photo url={url} isPrivate={isPrivate} blurRadius={24} style={styles.backdrop} />
            {/* The list has already loaded a thumbnail, which shows until the large size arrives. */}
            {(Math.abs(index - page) <= 1 ? ['thumb', 'display'] : ['thumb']).map((size) => (
              <Photo
                key={size}
                url={url}
                size={size}
                isPrivate={isPrivate}
                contentFit="contain"
                style={styles.whole}
              />
            ))}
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
  gallery: { aspectRatio: SHAPE, backgroundColor: colors.border },
  slide: { overflow: 'hidden' },
  backdrop: { flex: 1, opacity: 0.6 },
  whole: { backgroundColor: 'transparent', height: '100%', position: 'absolute', width: '100%' },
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
