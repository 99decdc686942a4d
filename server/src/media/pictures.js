import sharp from 'sharp';
import { DISPLAY_SIDE, MAX_UPLOAD_MEGAPIXELS } from '../../../rules/media.js';
import { invalid, tooLarge } from '../core/errors.js';

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

export const SIZES = {
  display: { type: 'image/jpeg', suffix: '.jpg' },
  thumb: { type: 'image/webp', suffix: '.thumb.webp' },
};

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const THUMB_SIDE = 640;

const unreadable = () =>
  invalid({ file: 'This file is not a photo that we can read. Use a JPEG, PNG or WebP.' });

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** Each of SIZES from an upload: upright, and with none of its metadata. */
export const renderSizes = async (bytes) => {
  const upload = () => sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const header =
    bytes.length > 0 &&
    (await upload()
      .metadata()
      .catch(() => null));
  if (!header || !PHOTO_FORMATS.includes(header.format)) throw unreadable();
  if (header.width * header.height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have at most ${MAX_UPLOAD_MEGAPIXELS} megapixels.`);
  }

  const display = await upload()
    .autoOrient()
    .resize(within(DISPLAY_SIDE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => Promise.reject(unreadable()));
  const thumb = await sharp(display)
    .resize(within(THUMB_SIDE))
    .webp({ quality: 62, effort: 2 })
    .toBuffer();
  return { display, thumb };
};
