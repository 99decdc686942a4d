import pLimit from 'p-limit';
import sharp from 'sharp';
import { DISPLAY_SIDE, MAX_UPLOAD_MEGAPIXELS, MAX_UPLOAD_SIDE } from '../../../rules/media.js';
import { groupDigits } from '../../../rules/money.js';
import { invalid, tooLarge } from '../core/errors.js';

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

export const SIZES = {
  display: { type: 'image/jpeg', suffix: '.jpg' },
  thumb: { type: 'image/webp', suffix: '.thumb.webp' },
};

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const MAX_THUMB_BYTES = 25_000;
// Tried in turn until one fits: a busy picture gives up some quality, and then some size.
const THUMB_STEPS = [
  { side: 640, quality: 62 },
  { side: 640, quality: 40 },
  { side: 540, quality: 36 },
  { side: 420, quality: 32 },
  { side: 240, quality: 32 },
];

const MAX_DECODING_BYTES = 110e6;
const HEAVY_DECODING_BYTES = 20e6;
const oneAtATime = pLimit(1);

/** As measured. An ordinary JPEG is shrunk as it is read, a PNG read in bands, the rest held whole. */
const decodingBytes = ({ format, width, height, channels, depth, ...coding }) => {
  const pixels = width * height;
  if (format === 'jpeg' && !coding.isProgressive) return pixels / 4;
  if (format === 'jpeg') return pixels * channels * (coding.chromaSubsampling === '4:2:0' ? 1 : 2);
  if (format !== 'png') return pixels * { webp: 4, gif: 7, heif: 20 }[format];
  const rows = Math.min(height, 2000) + (coding.isProgressive ? height : 0);
  return width * rows * channels * (depth === 'ushort' ? 2 : 1);
};

const unreadable = () =>
  invalid({ file: 'This file is not a photo that we can read. Use a JPEG, PNG or WebP.' });

const assertWithinLimits = (header) => {
  const { width, height } = header;
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have at most ${MAX_UPLOAD_MEGAPIXELS} megapixels.`);
  }
  if (Math.max(width, height) > MAX_UPLOAD_SIDE) {
    throw tooLarge(`A photo can be at most ${groupDigits(MAX_UPLOAD_SIDE)} pixels long.`);
  }
  if (decodingBytes(header) > MAX_DECODING_BYTES) {
    throw tooLarge('This photo has too many pixels for its format. Send a smaller copy.');
  }
};

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

const renderThumb = async (display, [{ side, quality }, ...smaller] = THUMB_STEPS) => {
  const thumb = await sharp(display).resize(within(side)).webp({ quality, effort: 2 }).toBuffer();
  const isFinal = thumb.length <= MAX_THUMB_BYTES || smaller.length === 0;
  return isFinal ? thumb : renderThumb(display, smaller);
};

/** Each of SIZES from an upload: upright, and with none of its metadata. */
export const renderSizes = async (bytes) => {
  const upload = () => sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const header =
    bytes.length > 0 &&
    (await upload()
      .metadata()
      .catch(() => null));
  if (!header || !PHOTO_FORMATS.includes(header.format) || header.compression === 'hevc') {
    throw unreadable();
  }
  assertWithinLimits(header);

  const decode = () =>
    upload()
      .autoOrient()
      .resize(within(DISPLAY_SIDE))
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(() => Promise.reject(unreadable()));
  const isHeavy = decodingBytes(header) > HEAVY_DECODING_BYTES;
  const display = await (isHeavy ? oneAtATime(decode) : decode());
  return { display, thumb: await renderThumb(display) };
};
