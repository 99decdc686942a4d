import ImageViewing from 'react-native-image-viewing';

const PhotoViewer = ({ uris, index, onClose }) => (
  <ImageViewing
    visible
    images={uris.map((uri) => ({ uri }))}
    imageIndex={index}
    onRequestClose={onClose}
  />
);

export default PhotoViewer;
