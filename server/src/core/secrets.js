import { createHmac, hash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

export const tokenHash = (token) => hash('sha256', token, 'base64url');

/** For values few enough to be guessed from a plain hash: phones, codes, addresses. */
export const keyedHash = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('base64url');
