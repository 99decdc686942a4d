import * as z from 'zod';
import { choice } from './fields.js';
import { DAY } from './time.js';

export const PURPOSES = {
  photo: 'Photo',
  kyc: 'Verification document',
  evidence: 'Evidence',
  chat: 'Chat image',
  maintenance: 'Maintenance photo',
};

export const MAX_UPLOAD_MB = 8;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * 1024 * 1024;
export const MAX_UPLOAD_MEGAPIXELS = 110;
export const MAX_UPLOAD_SIDE = 25_000;
/** The longer side of a stored picture, in pixels. */
export const DISPLAY_SIDE = 1600;
export const UNUSED_UPLOAD_LIFETIME = 7 * DAY;

export const uploadQuery = z.object({
  purpose: choice(PURPOSES, 'This is not a known purpose.').default('photo'),
});
export const uploadReply = z.object({ url: z.string() });

export const pictureQuery = z.object({ size: z.enum(['display', 'thumb']).default('display') });
export const thumbnailOf = (url) => `${url}?size=thumb`;
