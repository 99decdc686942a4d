import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The share sheet takes only a file's address, so even text is written to a file first. */
export const shareFile = async ({ name, mimeType, bytes }) => {
  // The app that is chosen may read the file later, so it is erased only by the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
};
