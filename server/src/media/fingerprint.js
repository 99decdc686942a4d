import sharp from 'sharp';
import { fingerprintOf, SKETCH_SIDE } from '../../../rules/vetting/fingerprint.js';

/** The fingerprint of a picture that we have rendered, as bytes to store, or null. */
export const takeFingerprint = async (rendered) => {
  const greys = await sharp(rendered)
    .resize(SKETCH_SIDE, SKETCH_SIDE, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const print = fingerprintOf(greys);
  return print && Buffer.from(print);
};
