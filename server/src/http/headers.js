import helmet from 'helmet';

// Built once. Fastify's plugin for it reads these settings anew on every request.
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

/** The headers that protect a browser. Nothing is cached unless its route says so. */
export const addSafetyHeaders = (request, reply, done) => {
  reply.header('cache-control', 'no-store');
  addHelmet(request.raw, reply.raw, done);
};
