import { useState } from 'react';
import { radius } from '../../theme';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import FullScreenPhotos from './FullScreenPhotos';
import Photo from './Photo';

/** Thumbnails in a row. A tap opens them full screen. */
const PhotoStrip = ({ urls, isPrivate, side = 96 }) => {
  const [opened, setOpened] = useState(null);
  if (urls.length === 0) return null;

  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`Open photo ${index + 1}`}
          onPress={() => setOpened(index)}
        >
          <Photo
            url={url}
            isPrivate={isPrivate}
            style={{ borderRadius: radius.field, height: side, width: side }}
          />
        </Touchable>
      ))}
      {opened !== null && (
        <FullScreenPhotos
          urls={urls}
          isPrivate={isPrivate}
          index={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
};

export default PhotoStrip;
