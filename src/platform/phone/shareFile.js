import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { scratchFolder } from './scratchFolder';

/** The share sheet takes only a file's address, so even text is written to a file first. */
export const shareFile = async ({ name, mimeType, bytes }) => {
  // The app that is chosen may read the file later, so it is erased only by the next share.
  const file = new File(scratchFolder('shared'), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
};
