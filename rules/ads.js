import * as z from 'zod';
import { fromText, line, timestamp, upload, uuid } from './fields.js';
import { cleanLine } from './text.js';

export const ITEMS_PER_AD = 8;
export const MAX_LIVE_ADS = 20;

const NOT_HTTPS = 'Enter a full web address that starts with https://.';

// No space, backslash or "name@" before the host: each can make a link look like another site's.
const PLAIN_HTTPS = /^https:\/\/[^\s/\\?#@]+\.[^\s/\\?#@]+([/?#]\S*)?$/;

const httpsLink = fromText(
  // A phone's keyboard capitalises the first letter, and Android opens only a lower-case scheme.
  (text) => cleanLine(text).replace(/^https:/i, 'https:'),
  z
    .url({ error: NOT_HTTPS, abort: true })
    .max(2000, { error: 'This address is too long.', abort: true })
    .regex(PLAIN_HTTPS, NOT_HTTPS),
);

const fields = {
  title: line({ missing: 'Say what the ad shows, for people who cannot see it.', max: 120 }),
  imageUrl: upload('Add the banner image.'),
  linkUrl: httpsLink,
  isActive: z.boolean('Choose on or off.'),
};

export const adInput = z.object({ ...fields, isActive: fields.isActive.default(true) });

export const adChanges = z.object(fields).partial();

export const adReply = z.object({
  id: uuid,
  title: z.string(),
  imageUrl: z.string(),
  linkUrl: z.string(),
});

export const managedAdReply = adReply.extend({
  isActive: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

/** A list's rows: `{item, index}` for each item, and after every eighth `{ad}`, the ads in turn. */
export const withAdSlots = (items, ads) =>
  items.flatMap((item, index) => {
    const slotsSoFar = (index + 1) / ITEMS_PER_AD;
    const ad = Number.isInteger(slotsSoFar) && ads[(slotsSoFar - 1) % ads.length];
    return ad
      ? [
          { item, index },
          { ad, index },
        ]
      : [{ item, index }];
  });
