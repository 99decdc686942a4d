import { useParts } from '../../context/parts';
import { usePhotoUris } from '../../hooks/media';

const FullScreenPhotos = ({ urls, isPrivate, ...props }) => {
  const { PhotoViewer } = useParts();
  return <PhotoViewer uris={usePhotoUris(urls, { isPrivate })} {...props} />;
};

export default FullScreenPhotos;
