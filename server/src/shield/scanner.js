import { buffer } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../rules/time.js';
import { spareThread } from '../core/threads.js';
import { idOf } from '../media/service.js';
import { paymentsIn } from './paymentCodes.js';

const MAX_PAYMENTS = 4;

// A thread of its own, so that searching a photo holds up nobody else's message.
const decoder = spareThread(new URL('./qrCodes.js', import.meta.url), 'qrCodesIn', {
  idleTimeout: MINUTE,
});

/** Gives `paymentsInPhoto(sender, url)`: what its UPI QR codes would pay, or null if it has none. */
export const createScanner = ({ media }) => {
  // One upload can be sent any number of times.
  const scanned = new LRUCache({ max: 1000 });

  const scan = async (sender, url) => {
    const { stream } = await media.read(sender, idOf(url), 'display');
    const payments = (await decoder.run(await buffer(stream))).flatMap(paymentsIn);
    const distinct = new Map(payments.map((one) => [`${one.upiId} ${one.amount}`, one]));
    return [...distinct.values()].slice(0, MAX_PAYMENTS);
  };

  return async (sender, url) => {
    try {
      const payments = scanned.get(url) ?? (await scan(sender, url));
      scanned.set(url, payments);
      return payments.length > 0 ? payments : null;
    } catch (error) {
      // Attaching a photo that is not the sender's refuses it, in better words.
      if (error.status === 404) return null;
      throw error;
    }
  };
};
