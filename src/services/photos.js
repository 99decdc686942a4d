import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { DISPLAY_SIDE } from '../../rules/media';

const JPEG_QUALITY = 0.82;

export class AccessDenied extends Error {}

const urisIn = (result) => (result?.assets ?? []).map(({ uri }) => uri);

const unreadable = () => new Error("This file isn't a photo that we can read. Choose another.");

const explainFailure = (error) => {
  throw /permission/i.test(`${error.code} ${error.message}`) ? new AccessDenied() : unreadable();
};

/** Each gives the local addresses of the chosen photos: none if the person backed out. */
export const photoSources = {
  library: async ({ limit }) => {
    const options = {
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    };
    return urisIn(await ImagePicker.launchImageLibraryAsync(options).catch(explainFailure));
  },

  camera: async ({ isSelfie }) => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new AccessDenied();
    const options = { mediaTypes: ['images'], cameraType: isSelfie ? 'front' : 'back' };
    return urisIn(await ImagePicker.launchCameraAsync(options).catch(explainFailure));
  },

  /** What was being picked when Android closed the app to free memory. */
  interrupted: async () => urisIn(await ImagePicker.getPendingResultAsync()),
};

const render = async (uri, size) => {
  const context = ImageManipulator.manipulate(uri);
  if (size) context.resize(size);
  return { context, image: await context.renderAsync() };
};

const release = ({ context, image }) => {
  image.release();
  context.release();
};

/** A JPEG no larger than the server keeps. Always made anew: iOS may give HEIC, which it cannot read. */
export const compressPhoto = async (uri) => {
  let rendered = await render(uri).catch(() => Promise.reject(unreadable()));
  const { width, height } = rendered.image;
  if (Math.max(width, height) > DISPLAY_SIDE) {
    release(rendered);
    rendered = await render(uri, { [width > height ? 'width' : 'height']: DISPLAY_SIDE });
  }
  const saved = await rendered.image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => release(rendered));
  return saved.uri;
};
