import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import FullScreenPhotos from '../media/FullScreenPhotos';
import Photo from '../media/Photo';

/** Photos two to a row. Of an odd number, the first has a row to itself. */
const PostPhotos = ({ urls }) => {
  const [opened, setOpened] = useState(null);
  return (
    <Row gap={3} wrap style={styles.mosaic}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`Open photo ${index + 1} of ${urls.length}`}
          style={index === 0 && urls.length % 2 === 1 ? styles.whole : styles.half}
          onPress={() => setOpened(url)}
        >
          <Photo url={url} style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
      {urls.includes(opened) && (
        <FullScreenPhotos
          urls={urls}
          index={urls.indexOf(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  mosaic: { borderRadius: radius.field, overflow: 'hidden' },
  whole: { height: 180, width: '100%' },
  half: { flexBasis: '45%', flexGrow: 1, height: 120 },
});

export default PostPhotos;
