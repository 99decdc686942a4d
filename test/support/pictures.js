import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export const plainPicture = ({ width = 64, height = 48, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export const asUpload = (bytes) => {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
};

/** A PNG of a few bytes whose header claims this size. */
export const pngClaiming = async (width, height, options) => {
  const png = await plainPicture().ensureAlpha().png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
};
