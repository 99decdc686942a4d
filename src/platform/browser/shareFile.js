import { toast } from '../../utils/toast';

/** In a browser, a file is shared by downloading it. */
export const shareFile = async ({ name, mimeType, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  toast.done('Downloaded');
};
