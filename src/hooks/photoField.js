import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isUploaded, usePhotoUpload } from './media';

/**
 * The photos of one form field. The field holds a photo's local address until it is uploaded, and
 * then its url, so a draft keeps a photo that has not gone yet and the schema refuses to send it.
 */
export const usePhotoList = ({ form, name, purpose, isSingle }) => {
  const upload = usePhotoUpload(purpose);
  const [progress, setProgress] = useState({});
  const [localCopies, setLocalCopies] = useState({});
  const [failure, setFailure] = useState(null);

  const asList = (value) => [value || []].flat();

  const change = (update) => {
    const list = update(asList(form.getValues(name)));
    const shouldValidate = form.getFieldState(name).invalid;
    form.setValue(name, isSingle ? (list[0] ?? '') : list, { shouldValidate, shouldDirty: true });
  };

  const send = async (uri) => {
    const report = (share) => setProgress((all) => ({ ...all, [uri]: share }));
    try {
      const url = await upload(uri, report);
      setLocalCopies((all) => ({ ...all, [url]: uri }));
      change((list) => list.map((entry) => (entry === uri ? url : entry)));
    } catch (error) {
      setFailure(error.message);
    }
    report(undefined);
  };

  // One at a time: ten decoded photos at once would exhaust a cheap phone, and a slow network.
  const sendAll = async (uris) => {
    setFailure(null);
    setProgress((all) => ({ ...all, ...Object.fromEntries(uris.map((uri) => [uri, 0])) }));
    for (const uri of uris) if (asList(form.getValues(name)).includes(uri)) await send(uri);
  };

  const photos = asList(useWatch({ control: form.control, name })).map((entry) => ({
    key: entry,
    // Not even its owner may read a verification document back.
    preview: localCopies[entry] ?? (purpose === 'kyc' && isUploaded(entry) ? null : entry),
    progress: progress[entry],
    onRetry:
      !isUploaded(entry) && progress[entry] === undefined ? () => sendAll([entry]) : undefined,
    onRemove: () => change((list) => list.filter((other) => other !== entry)),
  }));

  return {
    photos,
    failure: photos.some(({ onRetry }) => onRetry) ? failure : null,
    add: (uris) => {
      change((list) => [...new Set([...list, ...uris])]);
      sendAll(uris);
    },
  };
};
