import { Directory, Paths } from 'expo-file-system';

/** A folder of that name in the device's cache, emptied of whatever it held. */
export const scratchFolder = (name) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
};
