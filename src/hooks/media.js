import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { UPLOAD_URL } from '../../rules/fields';
import { thumbnailOf } from '../../rules/media';
import { MINUTE } from '../../rules/time';
import { useParts } from '../context/parts';
import { mediaApi } from '../services/media';
import { AccessDenied, compressPhoto, photoSources } from '../services/photos';
import { useDrafts } from '../stores/drafts';
import { toast } from '../utils/toast';

export const isUploaded = (url) => UPLOAD_URL.test(url);

/** Addresses that an image view can show, for local files or the server's pictures. */
export const usePhotoUris = (urls, { size = 'display', isPrivate = false }) => {
  const { apiUrl } = useParts();
  const paths = size === 'thumb' ? urls.map(thumbnailOf) : urls;
  const fetched = useQueries({
    queries: (isPrivate ? paths : []).map((path, index) => ({
      queryKey: ['media', path],
      queryFn: () => mediaApi.readPrivate(path),
      enabled: isUploaded(urls[index]),
      staleTime: Infinity,
      gcTime: MINUTE,
    })),
  });
  return urls.map((url, index) => {
    if (!isUploaded(url)) return url;
    return isPrivate ? fetched[index].data : apiUrl + paths[index];
  });
};

/** Gives `upload(localUri, onProgress)`, which compresses, uploads and gives the photo's url. */
export const usePhotoUpload = (purpose) => {
  const { fileForUpload } = useParts();
  return async (uri, onProgress) =>
    mediaApi.upload(await fileForUpload(await compressPhoto(uri)), purpose, onProgress);
};

/**
 * `pick('camera' | 'library')` calls `onPicked(localUris)`. `denied` names a source that the person
 * has refused. `id` tells this picker from others when a pick outlives the app.
 */
export const usePhotoPicker = ({ id, limit, isSelfie, onPicked }) => {
  const [denied, setDenied] = useState(null);

  const finish = (uris) => {
    useDrafts.setState({ pickingFor: null });
    if (uris.length > limit)
      toast.failed({ message: `There was room for only ${limit} of those.` });
    if (uris.length > 0) onPicked(uris.slice(0, limit));
  };

  const recover = useEffectEvent(finish);
  useEffect(() => {
    if (useDrafts.getState().pickingFor !== id) return;
    photoSources.interrupted().then((uris) => recover(uris));
  }, [id]);

  const pick = async (source) => {
    setDenied(null);
    useDrafts.setState({ pickingFor: id });
    const uris = await photoSources[source]({ limit, isSelfie }).catch((error) => {
      if (error instanceof AccessDenied) setDenied(source);
      else toast.failed(error);
      return [];
    });
    finish(uris);
  };

  return { pick, denied };
};
