import sharp from 'sharp';
import { drawPaymentCode } from '../../dev/art/paymentCode.js';

/** A PNG screenshot of a QR code. */
export const codeScreenshot = async (content, heading) =>
  sharp(Buffer.from(await drawPaymentCode({ content, heading })))
    .png()
    .toBuffer();
