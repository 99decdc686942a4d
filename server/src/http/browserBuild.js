import fastifyStatic from '@fastify/static';

const FINGERPRINTED = /^(_expo|assets)\//;

/** The browser build's files. Any other page is the app's own, so it gets the app. */
export const serveBrowserBuild = async (api, { root }) => {
  await api.register(fastifyStatic, { root, serve: false });

  api.get('/*', { config: { access: 'open' }, schema: { hide: true } }, (request, reply) => {
    const path = request.params['*'];
    if (FINGERPRINTED.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    const wantsPage = path === '' || request.headers.accept?.includes('text/html');
    return reply.sendFile(wantsPage ? 'index.html' : path);
  });
};
