import { OutgoingMessage } from 'node:http';
import helmet from 'helmet';

const addHelmet = helmet({
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    directives: {
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});

// They never change, and setting them one by one on each reply is slow.
const sample = new OutgoingMessage();
addHelmet({}, sample, () => {});
const SAFETY_HEADERS = { ...sample.getHeaders(), 'cache-control': 'no-store' };

/** The headers that protect a browser. Nothing is cached unless its route says so. */
export const addSafetyHeaders = (request, reply, done) => {
  reply.headers(SAFETY_HEADERS);
  done();
};
