import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME,
  CODE_LIMITS,
  CODE_RESEND_GAP,
  CODE_TRIES,
} from '../../../rules/accounts.js';
import { HOUR, SECOND, shifted } from '../../../rules/time.js';
import { Refusal, signedOut, unavailable } from '../core/errors.js';
import { keyedHash } from '../core/secrets.js';
import * as queries from './queries.js';

// Generous, because Indian carriers put many people behind one address.
const ADDRESS_LIMITS = [
  { max: 900, per: HOUR, message: 'Too many codes were asked for from your network.' },
];

const triesUsedUp = (sentAt, now) => {
  const retryAfter = Math.max(1, Math.ceil((shifted(sentAt, CODE_RESEND_GAP) - now) / SECOND));
  return new Refusal(429, 'too_many_tries', 'Too many wrong tries. Ask for a new code.', {
    retryAfter,
  });
};

/** The codes that prove someone holds a phone. */
export const createCodes = ({ db, clock, sms, allowances, settings, log }) => {
  const hash = (text) => keyedHash(settings.secret, text);

  return {
    send: async (phone, address) => {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await db.transaction(async (tx) => {
        await allowances.spend(tx, `code:${hash(phone)}`, CODE_LIMITS);
        await allowances.spend(tx, `code:${hash(address)}`, ADDRESS_LIMITS);
        await queries.saveCode(tx, {
          phoneHash: hash(phone),
          codeHash: hash(phone + code),
          sentAt: clock.now(),
        });
      });
      await sms.sendCode(phone, code).catch((error) => {
        log.error({ err: error }, 'the SMS gateway failed');
        throw unavailable('sms_unavailable', "We couldn't text you just now. Try again shortly.");
      });
      return { phone, resendAfterSeconds: CODE_RESEND_GAP / SECOND };
    },

    /** Uses the code up, or throws. */
    redeem: async (phone, code) => {
      // The refusal is thrown after the commit, so that a wrong try stays counted.
      const refusal = await db.transaction(async (tx) => {
        const sent = await queries.lockCode(tx, hash(phone));
        const now = clock.now();
        if (!sent || shifted(sent.sentAt, CODE_LIFETIME) <= now) {
          return signedOut('code_expired', 'This code has expired. Ask for a new one.');
        }
        if (sent.wrongTries >= CODE_TRIES) return triesUsedUp(sent.sentAt, now);
        if (sent.codeHash !== hash(phone + code)) {
          await queries.countWrongTry(tx, sent.phoneHash);
          return signedOut('wrong_code', 'That code is not right. Check the text and try again.');
        }
        await queries.deleteCode(tx, sent.phoneHash);
        return null;
      });
      if (refusal) throw refusal;
    },

    sweep: () => queries.deleteCodesSentBefore(db, shifted(clock.now(), -CODE_LIFETIME)),
  };
};
